title: Egg Drop Soup
aliases: [Egg Flower Soup]
dishCategory: egg-drop-soup
servings: 2

easy:
  totalMinutes: 10
  activeMinutes: 10
  steps:
    - minutes: 7
      text: >-
        In a pot, whisk {2 tbsp cornstarch} into {3 1/2 cup chicken-broth} while it is still cold. Add
        {1 tsp ginger-paste}, {1/8 tsp turmeric} and {1/8 tsp white-pepper}. Bring to a boil, stirring, and
        simmer 1 minute, until slightly thick.
    - minutes: 2
      text: >-
        Beat {2 egg}. Turn the heat to low, stir the soup in a slow circle and pour in the eggs in a thin
        stream. Wait 30 seconds, until the ribbons set.
    - minutes: 1
      text: Add {1/2 tsp sesame-oil} and top with {1 scallion}, sliced, and {1/2 cup wonton-strips}.

scratch:
  totalMinutes: 90
  activeMinutes: 20
  steps:
    - section: Make the broth
      minutes: 12
      text: >-
        Put {1 lb chicken-drumsticks} in a pot with {5 cup water}. Bring to a boil over high heat and skim off
        the foam.
    - minutes: 60
      text: >-
        Add {4 slice ginger} and the white parts of {2 scallion}. Partly cover and simmer over low heat for 60
        minutes, until the broth tastes full and the meat is well past 165°F and leaving the bone.
    - minutes: 5
      text: >-
        Strain the broth and return {3 1/2 cup ~of it} to the pot, topping up with water if you are short.
        Refrigerate the chicken for another meal.
    - section: Finish the soup
      minutes: 5
      text: >-
        Add {1 tsp salt}, {1/4 tsp sugar}, {1/8 tsp white-pepper} and {1/8 tsp turmeric}. Mix
        {2 tbsp cornstarch} with {3 tbsp cold water}, stir it in and simmer 2 minutes, until silky. The eggs
        form ribbons only in a thickened broth.
    - minutes: 4
      text: >-
        Lightly beat {3 egg}. With the heat on low, stir the soup in a slow circle and pour in the eggs in a
        thin stream. Wait 30 seconds, until set, then stir once. Finish with {1/2 tsp sesame-oil} and the
        scallion greens, thinly sliced.
