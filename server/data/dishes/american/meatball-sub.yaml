title: Meatball Sub
aliases: [Meatball Sandwich, Meatball Hero, Meatball Hoagie, Meatball Grinder, Meatball Marinara Melt]
impliedWords: [marinara, Parmesan, provolone, cheese, Italian, toasted, hot, footlong, melt]
dishCategory: sub
servings: 2

easy:
  totalMinutes: 25
  activeMinutes: 10
  steps:
    - minutes: 18
      text: >-
        Put {10 oz frozen-meatballs}, {1 1/4 cup marinara-sauce} and {1/4 cup water} in a saucepan. Cover and simmer over medium-low heat for 15–18 minutes, stirring now and then, until the meatballs are 165°F in the center.
    - minutes: 4
      text: >-
        Meanwhile, split {2 hoagie-roll}, leaving a hinge, and spread with {1 tbsp garlic-butter|garlic butter}. Broil open on a foil-lined sheet pan, 6 inches from the heat, for 1–2 minutes, until golden.
    - minutes: 5
      text: >-
        Fill with the meatballs and a little sauce, then cover with {4 slice provolone} and {2 tbsp parmesan|grated Parmesan}. Broil 1–2 minutes, watching closely, until bubbling. Serve the rest of the sauce for dipping.

scratch:
  totalMinutes: 55
  activeMinutes: 35
  steps:
    - section: Make the meatballs
      minutes: 6
      text: >-
        In a bowl, mix {1/3 cup panko}, {3 tbsp milk}, {1 egg-yolk}, {3 tbsp parmesan|grated Parmesan}, {1 tbsp parsley|chopped parsley}, {1 clove garlic}, minced, {1/2 tsp salt} and {1/4 tsp black-pepper}. Leave 3 minutes, until the crumbs are soft.
    - minutes: 6
      text: >-
        Add {10 oz ground-beef} and mix with your fingers just until even. With wet hands, roll into {8 ~ball}.
    - minutes: 8
      text: >-
        Heat {1 tbsp olive-oil} in a deep skillet over medium-high heat. Brown the meatballs, in batches if needed, for 5–6 minutes, turning, until crusty on several sides. Move them to a plate; they finish cooking in the sauce.
    - section: Make the marinara
      minutes: 4
      text: >-
        Spoon off all but a film of fat. Add {2 clove garlic}, minced, and cook over medium-low heat for 30 seconds, until fragrant. Stir in {14 oz crushed-tomatoes}, {1/2 tsp dried-oregano}, {1/2 tsp sugar} and {1/4 tsp salt}, scraping up the browned bits.
    - minutes: 20
      text: >-
        Return the meatballs. Simmer, partly covered, over low heat for 18–20 minutes, turning once, until they are 160°F inside and the sauce is thick.
    - section: Toast the subs
      minutes: 4
      text: >-
        Split {2 hoagie-roll}, leaving a hinge, and brush with {2 tsp olive-oil}. Broil open on a foil-lined sheet pan, 6 inches from the heat, for 1–2 minutes, until golden. Rub the toasted sides with {1 clove garlic}.
    - minutes: 5
      text: >-
        Fill each roll with 4 meatballs and a little sauce. Divide {4 slice provolone} and {1 tbsp parmesan|grated Parmesan} over the top. Broil 1–2 minutes, watching closely, until bubbling. Serve the rest of the sauce for dipping.
