title: Cobb Salad
aliases: [Chicken Cobb, Classic Cobb]
impliedWords: [grilled, chicken, bacon, avocado, egg, blue cheese, chopped, California]
dishCategory: salad
servings: 2

easy:
  totalMinutes: 15
  activeMinutes: 15
  steps:
    - minutes: 2
      text: >-
        Microwave {4 slice precooked-bacon} on a paper towel for 40–50 seconds, until sizzling. Cool, then crumble.
    - minutes: 9
      text: >-
        Cut {8 oz rotisserie-chicken}, {2 hard-boiled-egg} and {1 avocado} into ½-inch pieces. Halve {1 cup cherry-tomatoes}.
    - minutes: 4
      text: >-
        Toss {8 oz bagged-romaine} with {3 tbsp red-wine-vinaigrette} and spread it in wide bowls. Arrange the chicken, egg, avocado, tomatoes, bacon and {2 oz blue-cheese|crumbled blue cheese} on top in rows. Drizzle with {3 tbsp red-wine-vinaigrette}.

scratch:
  totalMinutes: 45
  activeMinutes: 40
  steps:
    - section: Cook the eggs, bacon and chicken
      minutes: 20
      text: >-
        Lower {2 egg} into a saucepan of boiling water. Boil gently for 11 minutes, then chill in ice water until cold, and peel.
    - minutes: 10
      text: >-
        Meanwhile, lay {4 slice bacon} in a cold skillet. Cook over medium heat for 8–10 minutes, turning, until crisp. Drain on paper towels and pour off all but a film of fat.
    - minutes: 16
      text: >-
        Slice {10 oz chicken-breast} horizontally into cutlets ½ inch thick and sprinkle with {1/4 tsp salt} and {1/4 tsp black-pepper}. Wash the board, knife and your hands. Cook the chicken in the bacon fat over medium-high heat, in batches if needed, for 3–4 minutes per side, until browned and 165°F inside. Rest 5 minutes.
    - section: Make the vinaigrette
      minutes: 4
      text: >-
        Shake {2 tbsp red-wine-vinegar}, {2 tsp dijon-mustard}, {1 tsp honey}, {1/2 tsp worcestershire-sauce}, {1/4 tsp salt} and {1/4 cup olive-oil} in a jar until creamy.
    - section: Arrange the salad
      minutes: 10
      text: >-
        Wash, dry and chop {10 oz romaine-lettuce}. Cut the chicken, the egg, {1 tomato} and {1 avocado} into ½-inch pieces. Crumble the bacon and {2 oz blue-cheese}.
    - minutes: 4
      text: >-
        Toss the lettuce with half of the vinaigrette and spread it in wide bowls. Arrange the toppings over it in rows and drizzle with the rest.
