title: Hot Dog
aliases: [Frankfurter]
impliedWords: [all, beef, Angus, grilled, mustard, ketchup, relish, onions]
dishCategory: hot-dog
servings: 2

fragments:
  griddle: >-
    Score {4 hot-dog} with shallow diagonal cuts. Cook in {1 tsp butter} in a large skillet over medium heat, in batches if needed, for 5–7 minutes, rolling often, until the cuts open and brown.
  toast: >-
    Lift them out and melt {2 tsp butter} in the skillet. Toast {4 hot-dog-bun}, opened flat and in batches if needed, over medium heat for 1 minute, until golden.

easy:
  totalMinutes: 12
  activeMinutes: 12
  steps:
    - minutes: 8
      text: <griddle>
    - minutes: 2
      text: <toast>
    - minutes: 2
      text: >-
        Put a hot dog in each bun. Top evenly with {4 tsp yellow-mustard}, {2 tbsp ketchup}, {1/4 cup sweet-relish} and {1/2 cup fried-onions}.

scratch:
  totalMinutes: 58
  activeMinutes: 40
  makes: [sweet relish]
  steps:
    - section: Make the relish
      minutes: 20
      text: >-
        Halve {1/2 cucumber} lengthwise, scrape out the seeds and mince. Toss with {1/4 tsp salt}, leave in a sieve for 15 minutes, then squeeze dry.
    - minutes: 9
      text: >-
        Put the cucumber in a saucepan with {1/4 cup apple-cider-vinegar}, {2 tbsp sugar}, {1/4 tsp celery-seed} and {1/8 tsp turmeric}. Simmer over medium heat for 6–8 minutes, until nearly dry. Spread on a plate to cool.
    - section: Brown the onions
      minutes: 17
      text: >-
        While the relish cools, thinly slice {1 onion}. Cook with {1 tbsp butter} and {1/8 tsp salt} in a large skillet over medium heat for 12–15 minutes, stirring now and then, until soft and deep golden. Move to a bowl and wipe out the skillet.
    - section: Cook the hot dogs
      minutes: 8
      text: <griddle>
    - minutes: 2
      text: <toast>
    - minutes: 2
      text: >-
        Put a hot dog in each bun. Top evenly with {4 tsp yellow-mustard}, {2 tbsp ketchup}, the onion and the relish.
