title: Reuben
aliases: [Ruben Sandwich]
impliedWords: [sandwich, grilled, hot, rye, Swiss, sauerkraut, deli, New York]
dishCategory: sandwich
servings: 2

fragments:
  build: >-
    Spread {1 1/2 tbsp butter|soft butter} over one side of {4 slice rye-bread} and turn the slices over. Coat them with half of the dressing. On half of the slices, layer the meat, the sauerkraut and {4 slice swiss-cheese}, divided evenly. Close with the rest, butter side out.
  griddle: >-
    Cook in a covered skillet over medium-low heat, in batches if needed, for 3–4 minutes, until golden underneath. Flip, press with a spatula and cook uncovered for 3 minutes, until crisp and the cheese has melted. Cut in half and serve with the remaining dressing.

variants:
  corned-beef:
    title: Reuben
    keywords: [corned beef]
    fragments: { meat: '{8 oz corned-beef}' }
  pastrami:
    title: Pastrami Reuben
    fragments: { meat: '{8 oz pastrami}' }
  turkey:
    title: Turkey Reuben
    fragments: { meat: '{8 oz deli-turkey}' }

easy:
  totalMinutes: 16
  activeMinutes: 16
  steps:
    - minutes: 4
      text: >-
        Squeeze {3/4 cup sauerkraut} dry and put it on a plate beside <meat>. Cover and microwave 45 seconds at a time, until both are steaming. Set out {1/3 cup thousand-island-dressing}.
    - minutes: 4
      text: <build>
    - minutes: 8
      text: <griddle>

scratch:
  totalMinutes: 26
  activeMinutes: 26
  steps:
    - section: Make the Russian dressing
      minutes: 6
      text: >-
        Mince {4 dill-pickles} and stir them into {1/4 cup mayonnaise} with {1 tbsp ketchup}, {1 tbsp onion|grated onion}, {2 tsp horseradish}, {1/2 tsp worcestershire-sauce} and {1/4 tsp paprika}.
    - section: Warm the filling
      minutes: 5
      text: >-
        Squeeze {3/4 cup sauerkraut} dry. Cook it with {1 tsp butter} and {1/4 tsp caraway-seeds} in a large skillet over medium heat for 3 minutes, until hot and starting to color. Move it to a plate.
    - minutes: 3
      text: >-
        Add <meat> in loose folds with {2 tbsp water}. Cover and steam over medium heat for 1–2 minutes, until hot and supple. Move it to the plate and wipe the skillet dry.
    - section: Griddle the sandwiches
      minutes: 4
      text: <build>
    - minutes: 8
      text: <griddle>
