title: Belgian Waffle
aliases: [Waffle]
impliedWords: [buttermilk, golden, butter, maple, syrup, strawberries, whipped cream]
dishCategory: waffle
servings: 2

easy:
  totalMinutes: 12
  activeMinutes: 12
  makes: [whipped cream]
  steps:
    - minutes: 6
      text: >-
        Slice {1 cup strawberries} and toss with {1 tsp sugar}. Shake {1/3 cup heavy-cream|cold heavy cream} with {1 tsp sugar} in a closed jar, no more than half full, for 1–2 minutes, until it stops sloshing.
    - minutes: 5
      text: >-
        Toast {4 frozen-waffles} in a toaster on medium for 3–4 minutes, until crisp outside and hot in the middle.
    - minutes: 1
      text: >-
        Spread with {1 tbsp butter}. Top with the strawberries and cream, and pour on {1/4 cup maple-syrup}.

scratch:
  totalMinutes: 35
  activeMinutes: 35
  makes: [whipped cream]
  steps:
    - section: Make the toppings
      minutes: 7
      text: >-
        Slice {1 cup strawberries} and toss with {1 tsp sugar}. Whisk {1/3 cup heavy-cream|cold heavy cream} with {1 tsp sugar} for 2–3 minutes, until it holds soft peaks. Refrigerate.
    - section: Make the batter
      minutes: 4
      text: >-
        Heat a Belgian waffle iron, and set the oven to 200°F. In a large bowl, whisk {1 cup flour}, {1/4 cup cornstarch}, {1 tsp baking-powder}, {1/4 tsp baking-soda} and {1/4 tsp salt}.
    - minutes: 5
      text: >-
        Separate {2 egg}, putting all the white in a clean, dry bowl and all the yolk in another. Whisk the yolk with {1 cup buttermilk}, {4 tbsp butter|melted butter} and {1 tsp vanilla-extract}. Stir this into the flour just until moistened.
    - minutes: 5
      text: >-
        With a clean whisk or mixer, beat the egg white until foamy. Add {2 tbsp sugar} and beat 2–3 minutes, until it holds glossy peaks. Fold it gently into the batter.
    - section: Cook the waffles
      minutes: 13
      text: >-
        Brush the waffle iron with {1 tsp vegetable-oil}. Ladle in enough batter to barely cover the grid. Close and cook on medium-high for 4–5 minutes, until the steam slows and the waffle is deep golden. Keep it directly on the oven rack while you cook the rest.
    - minutes: 1
      text: >-
        Spread with {1 tbsp butter}. Top with the strawberries and whipped cream, and pour on {1/4 cup maple-syrup}.
