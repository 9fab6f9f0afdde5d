title: Seaweed Salad
aliases: [Wakame Salad, Goma Wakame, Hiyashi Wakame, Chuka Salad]
impliedWords: [sesame, wakame, marinated]
dishCategory: salad
servings: 2

easy:
  totalMinutes: 5
  activeMinutes: 5
  steps:
    - minutes: 3
      text: >-
        Slice {1 persian-cucumber} into paper-thin rounds, toss them with {2 tsp seasoned-rice-vinegar} and fan
        them out in small bowls.
    - minutes: 2
      text: >-
        Loosen {5 oz seaweed-salad} with a fork and heap it on the cucumber. Sprinkle with {1 tsp sesame-seeds}
        and serve cold.

scratch:
  totalMinutes: 30
  activeMinutes: 12
  steps:
    - section: Soak the wakame
      minutes: 8
      text: >-
        Cover {3/4 oz wakame} with plenty of cold water in a large bowl. Soak 6–8 minutes, until tender and many
        times its size.
    - minutes: 3
      text: Drain, rinse and squeeze it dry by the handful. Cut it into thin ribbons, discarding any hard stems.
    - section: Dress the salad
      minutes: 3
      text: >-
        Toast {1 tbsp sesame-seeds} in a dry skillet over medium heat for 2 minutes, shaking, until golden.
    - minutes: 3
      text: >-
        Whisk {1 1/2 tbsp rice-vinegar}, {1 tbsp soy-sauce}, {1 tbsp sesame-oil}, {2 tsp sugar},
        {1/2 tsp ginger|grated ginger} and {1/8 tsp red-pepper-flakes} until the sugar dissolves.
    - minutes: 12
      text: >-
        Toss the wakame with the dressing, the sesame seeds and {1 scallion}, thinly sliced. Chill 10 minutes and
        toss again before serving.
