title: Spaghetti and Meatballs
aliases: [Pasta and Meatballs]
impliedWords: [beef, marinara, tomato sauce, pasta]
dishCategory: tomato-pasta
servings: 4

easy:
  totalMinutes: 28
  activeMinutes: 10
  steps:
    - minutes: 24
      text: >-
        Put {2 1/2 cup marinara-sauce}, {1/2 cup water} and {20 oz frozen-meatballs} in a wide pot. Bring to a
        simmer, cover and cook over medium-low heat for 18–20 minutes, stirring now and then, until the
        meatballs are 165°F in the center.
    - minutes: 20
      text: >-
        Meanwhile, bring a large pot of water to a boil with {1 tbsp salt}. Boil {12 oz spaghetti} for 9–10
        minutes, until tender with a slight bite. Drain and return it to the pot.
    - minutes: 3
      text: >-
        Toss the spaghetti with {1 tbsp butter} and half the sauce. Top with the meatballs, the remaining
        sauce and {1/2 cup parmesan|grated Parmesan}.

scratch:
  totalMinutes: 70
  activeMinutes: 40
  steps:
    - section: Make the meatballs
      minutes: 7
      text: >-
        In a large bowl, soak {1/2 cup breadcrumbs} in {1/3 cup milk} for 5 minutes. Stir in {1 egg},
        {1/2 cup parmesan|grated Parmesan}, {2 clove garlic}, minced, {1/4 cup parsley|chopped parsley},
        {3/4 tsp salt} and {1/2 tsp black-pepper}.
    - minutes: 8
      text: >-
        Add {12 oz ground-beef} and {8 oz ground-pork} and mix with your fingers just until even; more mixing
        makes them tough. If it is too wet to hold a shape, add a spoonful more breadcrumbs. With wet hands,
        roll into {16 ~meatball}.
    - minutes: 10
      text: >-
        Heat {2 tbsp olive-oil} in a wide, heavy pot over medium-high heat. Brown the meatballs, in batches if
        needed, for 6–8 minutes, turning gently, until crusted on most sides. Move them to a plate; they
        finish in the sauce.
    - section: Make the sauce
      minutes: 8
      text: >-
        Pour off all but a film of fat. Finely chop {1 onion} and {3 clove garlic} and cook them in the pot
        over medium heat for 5 minutes, until soft.
    - minutes: 28
      text: >-
        Add {3 1/4 cup crushed-tomatoes}, {1/2 cup water}, {1 tsp dried-oregano} and {1/2 tsp salt}, scraping
        the bottom. Return the meatballs, partly cover and simmer over low heat for 25 minutes, until the
        sauce is thick and the meatballs are at least 160°F inside.
    - section: Cook the spaghetti
      minutes: 20
      text: >-
        Meanwhile, bring a large pot of water to a boil with {1 tbsp salt}. Boil {12 oz spaghetti} for 9–10
        minutes, until tender with a slight bite. Drain and return it to the pot.
    - minutes: 3
      text: >-
        Toss the spaghetti with half the sauce. Top with the meatballs, the remaining sauce and
        {1/4 cup parmesan|grated Parmesan}.
