title: Coleslaw
impliedWords: [creamy, Southern, cabbage, salad]
dishCategory: slaw
servings: 4

easy:
  totalMinutes: 20
  activeMinutes: 5
  steps:
    - minutes: 2
      text: >-
        In a large bowl, sharpen {2/3 cup coleslaw-dressing} with {2 tsp apple-cider-vinegar}, {1/4 tsp celery-seed} and {1/4 tsp black-pepper}.
    - minutes: 2
      text: Add {14 oz coleslaw-mix} and toss until evenly coated. It will look dry at first.
    - minutes: 16
      text: Refrigerate 15 minutes, until slightly softened, then toss again.

scratch:
  totalMinutes: 80
  activeMinutes: 20
  steps:
    - section: Prepare the cabbage
      minutes: 10
      text: >-
        Cut the core out of {1 lb green-cabbage}. Slice the leaves as thinly as you can, then chop them into short lengths. Coarsely grate {1 carrot}.
    - minutes: 33
      text: >-
        Toss both in a colander with {3/4 tsp salt} and leave 30 minutes, until wilted. Squeeze dry in a clean towel, so that the slaw does not turn watery.
    - section: Make the dressing
      minutes: 5
      text: >-
        Meanwhile, whisk {1/2 cup mayonnaise}, {2 tbsp buttermilk}, {2 tbsp sugar}, {1 1/2 tbsp apple-cider-vinegar}, {1 tbsp onion|grated onion}, {1/4 tsp celery-seed} and {1/4 tsp black-pepper} in a large bowl until the sugar dissolves.
    - section: Toss and chill
      minutes: 33
      text: >-
        Fold the cabbage and carrot into the dressing. Cover and refrigerate 30 minutes, or up to 24 hours. Stir and taste for salt before serving.
