title: Birria Tacos
aliases: [Quesabirria, Quesabirria Tacos, Quesa Birria, Birria Quesatacos]
impliedWords: [beef, res, cheese, queso, consomme, consome, corn, crispy, dip]
dishCategory: tacos
servings: 4

easy:
  totalMinutes: 30
  activeMinutes: 25
  steps:
    - minutes: 10
      text: >-
        Put {1 lb precooked-pot-roast} in a saucepan with {1 1/2 cup birria-sauce} and {2 cup beef-broth}.
        Simmer over medium heat for 8 minutes, until the beef is hot and falls apart.
    - minutes: 4
      text: Meanwhile, finely chop {1/2 white-onion} and {1/2 cup cilantro}. Cut {2 lime} into wedges.
    - minutes: 3
      text: Lift the beef into a bowl and shred it with two forks. Keep the broth warm over low heat.
    - minutes: 15
      text: >-
        Set a griddle or large nonstick skillet over medium heat and brush it with oil before each batch,
        using {2 tbsp vegetable-oil} in all. Dip {12 corn-tortilla} quickly in the broth, a few at a time, let
        them drip and lay them in the pan; they will spatter. Top with {8 oz mozzarella} and the beef, divided
        evenly, and fold. Cook 2 minutes per side, until crisp and melted.
    - minutes: 2
      text: >-
        Ladle the broth into cups for dipping. Scatter the onion and cilantro over the broth and the tacos,
        and serve with the lime wedges.

scratch:
  totalMinutes: 225
  activeMinutes: 60
  steps:
    - section: Make the chile sauce
      minutes: 6
      text: >-
        Stem and seed {5 guajillo-chile} and {2 ancho-chile}. Toast them in a dry saucepan over medium heat
        for 1–2 minutes, turning, until fragrant; if they blacken they turn bitter.
    - minutes: 14
      text: >-
        Add {2 roma-tomato}, halved, {1/2 white-onion}, {5 clove garlic} and {2 cup water}. Cover and simmer
        over medium heat for 10 minutes, until the chiles are soft.
    - minutes: 8
      text: >-
        Cool 5 minutes, then tip everything into a blender with {2 tbsp apple-cider-vinegar},
        {1 tsp ground-cumin}, {1 tsp dried-oregano}, {1/4 tsp ground-cinnamon} and {1/8 tsp ground-cloves}.
        Blend until very smooth, in batches if the jar is over half full, with the lid vented and covered by a
        towel.
    - section: Braise the beef
      minutes: 12
      text: >-
        Cut {2 lb chuck-roast} into 2-inch chunks and sprinkle with {1 1/2 tsp salt}. Heat
        {2 tbsp vegetable-oil} over medium-high heat in a heavy pot that will hold the beef snugly. Sear the
        beef in batches for 3 minutes per side, until deeply browned.
    - minutes: 155
      text: >-
        Return all the beef to the pot and pour in the sauce through a sieve. Add {3 cup beef-broth} and
        {2 bay-leaf}. Bring to a boil, cover and simmer over low heat for 2½ hours, until the beef shreds
        easily (about 200°F). Check now and then, and add water to keep the beef barely covered.
    - minutes: 6
      text: >-
        Lift out the beef and shred it. Discard the bay leaves. Skim the red fat from the broth into a shallow
        dish, along with a ladle of broth, and keep the rest warm.
    - section: Crisp the tacos
      minutes: 5
      text: >-
        Pull {8 oz oaxaca-cheese} into thin shreds. Finely chop {1/2 white-onion} and {1/2 cup cilantro}, and
        cut {2 lime} into wedges.
    - minutes: 18
      text: >-
        Set a griddle or large nonstick skillet over medium heat. Working in batches, dip {12 corn-tortilla}
        in the red fat and lay them in the pan. Top with the cheese, the beef and half the onion and cilantro,
        and fold. Cook 2 minutes per side, until crisp and melted.
    - minutes: 2
      text: >-
        Ladle the broth into cups for dipping and add the remaining onion and cilantro. Serve with the tacos
        and lime wedges.
