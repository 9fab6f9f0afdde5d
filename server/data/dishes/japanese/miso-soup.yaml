title: Miso Soup
aliases: [Miso Shiru, Misoshiru]
impliedWords: [tofu, seaweed, wakame, white, bowl]
dishCategory: tofu-soup
servings: 2

easy:
  totalMinutes: 10
  activeMinutes: 8
  steps:
    - minutes: 4
      text: >-
        Bring {2 1/2 cup water} and {1 tsp dashi-powder} to a simmer in a saucepan. Meanwhile, cut
        {4 oz silken-tofu} into ½-inch cubes and thinly slice {1 scallion}.
    - minutes: 3
      text: Add the tofu and {2 tsp wakame} and simmer over low heat for 3 minutes, until the wakame unfurls.
    - minutes: 2
      text: >-
        Turn off the heat. Stir {2 1/2 tbsp white-miso} with a ladleful of the broth until smooth, pour it back in
        and add the scallion.

scratch:
  totalMinutes: 45
  activeMinutes: 15
  makes: [dashi]
  steps:
    - section: Make the dashi
      minutes: 20
      text: >-
        Soak {1 sheet kombu} in {3 cup cold water} in a saucepan for 20 minutes. Don't wash off its white powder,
        which carries flavor.
    - minutes: 9
      text: >-
        Warm it over medium-low heat for 8–9 minutes, until small bubbles ring the pan. Remove the kombu before
        the water boils, or it turns bitter.
    - minutes: 7
      text: >-
        Bring to a boil, add {1 cup bonito-flakes} and turn off the heat. Steep 5 minutes, until they sink. Strain
        without pressing and return the dashi to the pan.
    - section: Make the soup
      minutes: 5
      text: >-
        Cut {4 oz silken-tofu} into ½-inch cubes. Add them with {2 tsp wakame} and simmer over low heat for 3
        minutes, until the wakame unfurls.
    - minutes: 3
      text: >-
        Turn off the heat. Stir {3 tbsp white-miso} with a ladleful of the dashi until smooth and pour it back in.
        Top with {1 scallion}, thinly sliced, and serve without boiling it again.
