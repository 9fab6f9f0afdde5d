title: Shoyu Ramen
aliases: [Ramen, Chicken Ramen, Soy Sauce Ramen, Shouyu Ramen, Tokyo Ramen]
impliedWords: [chicken, noodles, soup, broth, egg, bowl]
dishCategory: ramen
servings: 2

easy:
  totalMinutes: 22
  activeMinutes: 15
  steps:
    - minutes: 15
      text: >-
        Bring a large pot of water to a boil. Lower in {2 egg} and boil 7 minutes, until the whites are set and
        the yolks jammy. Lift into cold water, keeping the pot boiling, then peel and halve.
    - minutes: 7
      text: >-
        Meanwhile, bring {4 cup ramen-broth|chicken or soy ramen broth} to a simmer in a saucepan with
        {2 tsp soy-sauce} and {1 tsp sesame-oil}. Tear in {6 oz rotisserie-chicken} and simmer 2 minutes, until
        steaming hot.
    - minutes: 4
      text: >-
        Boil {6 oz ramen-noodles} in the large pot for 3–4 minutes, until springy and just tender. Drain well and
        put them in deep bowls.
    - minutes: 3
      text: >-
        Ladle in the broth and chicken. Top with the egg halves, {2 scallion}, thinly sliced, and {1 sheet nori},
        cut into squares.

scratch:
  totalMinutes: 190
  activeMinutes: 45
  steps:
    - section: Make the broth
      minutes: 18
      text: >-
        Put {1 1/2 lb chicken-wings} in a pot with {8 cup water}. Bring to a boil over high heat and skim for 5
        minutes, until no more gray foam rises.
    - minutes: 150
      text: >-
        Add {1 oz ginger|sliced ginger}, {4 clove garlic}, smashed, and the white parts of {3 scallion}; save the
        tops. Simmer, uncovered, over low heat for 2½ hours, until the wings fall apart (well past 165°F). Add
        water to keep them just covered, and make the toppings while you wait.
    - section: Make the toppings and seasoning
      minutes: 22
      text: >-
        Brown {8 oz chicken-thighs} in {1 tsp vegetable-oil} in a small saucepan over medium-high heat for 3
        minutes per side. Add {1/4 cup soy-sauce}, {2 tbsp mirin}, {2 tbsp sake} and {1/4 cup water}. Cover and
        simmer over low heat for 10 minutes, until 165°F inside. Refrigerate the chicken and let the liquid cool.
    - minutes: 75
      text: >-
        Lower {2 egg} into boiling water and boil 7 minutes, until the whites are set and the yolks jammy. Chill
        in cold water and peel. Refrigerate in a small bag with the cooled soy liquid for 1 hour.
    - section: Finish the bowls
      minutes: 12
      text: >-
        Take the broth off the heat, add {1 sheet kombu} and {1/2 cup bonito-flakes} and steep 10 minutes. Strain
        it into a saucepan, fat and all. Reduce it over high heat, or add water, to get about
        {3 1/2 cup ~of broth}.
    - minutes: 5
      text: >-
        Lift out and halve the eggs. Stir their liquid into the broth a spoonful at a time, until it tastes boldly
        salty; you will need most of it. Slice the chicken, add it and simmer 2 minutes, until very hot.
    - minutes: 10
      text: >-
        Boil {6 oz ramen-noodles} in a large pot of unsalted water for 3–4 minutes, until springy. Drain well and
        put them in deep bowls.
    - minutes: 3
      text: >-
        Ladle in the broth. Top with the chicken, the egg halves, {2 oz bamboo-shoots}, the thinly sliced scallion
        tops and {1 sheet nori}, cut into squares. Eat right away.
