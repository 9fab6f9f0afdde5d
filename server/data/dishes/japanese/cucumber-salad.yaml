title: Japanese Cucumber Salad
# Cucumber Salad is not an alias: American, Thai and Chinese menus use that name for other dishes.
aliases: [Sunomono]
impliedWords: [pickled, sesame]
dishCategory: salad
servings: 2

easy:
  totalMinutes: 10
  activeMinutes: 5
  steps:
    - minutes: 4
      text: >-
        Slice {4 persian-cucumber} as thinly as you can and press the slices dry in a clean towel.
    - minutes: 6
      text: >-
        Toss with {3 tbsp seasoned-rice-vinegar} and {1/2 tsp sesame-oil}. Leave 5 minutes, until the slices bend,
        then sprinkle with {1 tsp sesame-seeds}.

scratch:
  totalMinutes: 30
  activeMinutes: 12
  steps:
    - section: Salt the cucumbers
      minutes: 15
      text: >-
        Slice {4 persian-cucumber} into paper-thin rounds. Toss them with {1/2 tsp salt} and leave 10 minutes,
        until limp and wet.
    - minutes: 6
      text: Meanwhile, soak {1 tbsp wakame} in cold water for 5 minutes, until soft, and squeeze it dry.
    - section: Dress the salad
      minutes: 4
      text: >-
        Toast {2 tsp sesame-seeds} in a dry skillet over medium heat for 2 minutes, until golden. In a bowl, stir
        {3 tbsp rice-vinegar}, {4 tsp sugar} and {1 tsp soy-sauce} until the sugar dissolves.
    - minutes: 12
      text: >-
        Squeeze the cucumbers firmly, a handful at a time, so they stay crunchy. Toss them and the wakame in the
        dressing, chill 10 minutes and top with the sesame seeds.
