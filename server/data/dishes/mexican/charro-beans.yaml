title: Charro Beans
aliases: [Frijoles Charros, Beans a la Charra, Frijoles a la Charra]
impliedWords: [pinto, bacon, soup, bowl]
dishCategory: beans
servings: 4

easy:
  totalMinutes: 25
  activeMinutes: 12
  steps:
    - minutes: 8
      text: >-
        Chop {4 slice bacon} and cook it in a saucepan over medium heat for 6–7 minutes, until almost crisp.
    - minutes: 3
      text: >-
        Add {1 cup pico-de-gallo}, {1/2 tsp ground-cumin} and {1/2 tsp garlic-powder}. Cook over medium heat
        for 3 minutes, until soft and juicy.
    - minutes: 14
      text: >-
        Add {3 cup pinto-beans} with their liquid and {1 cup water}. Simmer over medium heat for 10–12
        minutes, crushing a few beans against the pan, until the broth is slightly thick but still soupy.

scratch:
  totalMinutes: 160
  activeMinutes: 30
  steps:
    - section: Cook the beans
      minutes: 18
      text: >-
        Rinse {8 oz dried-pinto-beans} and pick out any stones. Put them in a pot with {7 cup water},
        {1 bay-leaf} and {3/4 tsp salt}. Boil over high heat for 10 minutes, skimming when foam gathers.
    - minutes: 120
      text: >-
        Partly cover and simmer over low heat for 1½–2 hours, until creamy all the way through. Add hot water
        as needed to keep the beans covered by 1 inch.
    - section: Fry the seasonings
      minutes: 10
      text: >-
        Near the end, chop {4 slice bacon} and cook it in a skillet over medium heat for 4 minutes. Crumble in
        {3 oz chorizo}, without its casing, and cook 5 minutes more, until browned and 160°F.
    - minutes: 11
      text: >-
        Chop {1/2 white-onion}, {1 jalapeno}, {3 clove garlic} and {2 roma-tomato}. Add them to the skillet
        and cook over medium heat for 6–7 minutes, until the tomatoes collapse.
    - section: Finish the pot
      minutes: 18
      text: >-
        Scrape the skillet into the beans. Simmer uncovered over medium-low heat for 15 minutes, until the
        broth is slightly thick but still soupy. Discard the bay leaf, taste for salt and stir in
        {1/4 cup cilantro|chopped cilantro}.
