title: Potato Salad
impliedWords: [creamy, Southern, mustard, egg, picnic, country]
dishCategory: potato-salad
servings: 4

easy:
  totalMinutes: 40
  activeMinutes: 12
  steps:
    - minutes: 12
      text: >-
        Put {1 1/2 lb frozen-diced-potatoes} and {2 tbsp water} in a covered bowl. Microwave 3 minutes at a time, stirring in between, until completely tender. Drain.
    - minutes: 24
      text: >-
        Spread the potatoes on a tray and sprinkle with {1 tbsp apple-cider-vinegar} and {1/2 tsp salt}. Refrigerate 20 minutes, until cool.
    - minutes: 5
      text: >-
        Meanwhile, chop {2 hard-boiled-egg} and {1 stalk celery}. Mix in a large bowl with {2/3 cup mayonnaise}, {3 tbsp sweet-relish}, {1 tbsp yellow-mustard}, {1/2 tsp onion-powder} and {1/4 tsp black-pepper}.
    - minutes: 3
      text: Fold in the potatoes, mashing a few to make it creamy. Dust with {1/4 tsp paprika} and keep cold.

scratch:
  totalMinutes: 115
  activeMinutes: 28
  steps:
    - section: Cook the potatoes and eggs
      minutes: 27
      text: >-
        Peel {1 1/2 lb yukon-gold-potato|Yukon Gold potatoes} and cut them into ¾-inch cubes. Put them in a pot of cold water with {2 tsp salt}. Bring to a boil, then simmer 8–10 minutes, until a knife slides in easily. Drain.
    - minutes: 20
      text: >-
        Meanwhile, lower {2 egg} into a saucepan of boiling water. Boil gently for 11 minutes, then chill in ice water until cold. Peel and chop.
    - minutes: 22
      text: >-
        Spread the hot potatoes on a tray and sprinkle with {1 1/2 tbsp apple-cider-vinegar}, which they soak up best while hot. Cool 20 minutes.
    - section: Make the dressing
      minutes: 7
      text: >-
        Finely chop {1 stalk celery} and {1/4 red-onion}. Mix in a large bowl with {2/3 cup mayonnaise}, {3 tbsp sweet-relish}, {1 tbsp yellow-mustard}, {1/4 tsp celery-seed}, {1/4 tsp salt} and {1/4 tsp black-pepper}.
    - section: Mix and chill
      minutes: 3
      text: Fold the potatoes and chopped egg into the dressing, mashing a few pieces to thicken it.
    - minutes: 61
      text: Cover and refrigerate 1 hour, until cold. Taste for salt and dust with {1/4 tsp paprika}.
