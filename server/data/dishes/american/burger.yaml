title: Hamburger
aliases: [Smash Burger, Smashburger, Steakburger]
impliedWords: [beef, Angus, patty, grilled, lettuce, tomato, pickles, onion, deluxe]
dishCategory: burger
servings: 2

fragments:
  frozenPatties: '{2 frozen-beef-patty}'
  beef: '{12 oz ground-chuck} into {2 ~ball}'
  thickness: ½ inch
  searTime: 3 minutes
  cheese: '{4 slice american-cheese}'
  meltCheese: Divide <cheese> over the meat and cover the pan for 1 minute, until melted.
  stack: a patty
  finishMushrooms: Stir in {1 tsp soy-sauce} and scrape into a bowl.

variants:
  plain:
    title: Hamburger
    fragments: { meltCheese: '' }
  cheese:
    title: Cheeseburger
    keywords: [cheese]
    aliases: [Quarter Pounder with Cheese]
  bacon-cheese:
    title: Bacon Cheeseburger
    keywords: [bacon cheese, bacon]
    easy: { totalMinutes: 25, activeMinutes: 25 }
    scratch: { totalMinutes: 40, activeMinutes: 40 }
    fragments: { stack: a patty and its share of the bacon }
  double:
    title: Double Cheeseburger
    keywords: [double cheese, double meat cheese]
    aliases: [Double Smash Burger]
    easy: { totalMinutes: 25, activeMinutes: 25 }
    scratch: { totalMinutes: 35, activeMinutes: 35 }
    fragments:
      frozenPatties: '{4 frozen-beef-patty}'
      beef: '{1 lb ground-chuck} into {4 ~ball}'
      thickness: ⅓ inch
      searTime: 2 minutes
      stack: two patties
  double-bacon:
    title: Double Bacon Cheeseburger
    keywords: [double bacon cheese, double bacon]
    easy: { totalMinutes: 28, activeMinutes: 28 }
    scratch: { totalMinutes: 45, activeMinutes: 45 }
    fragments:
      frozenPatties: '{4 frozen-beef-patty}'
      beef: '{1 lb ground-chuck} into {4 ~ball}'
      thickness: ⅓ inch
      searTime: 2 minutes
      stack: two patties and its share of the bacon
  double-plain:
    title: Double Hamburger
    keywords: [double, double meat]
    easy: { totalMinutes: 25, activeMinutes: 25 }
    scratch: { totalMinutes: 35, activeMinutes: 35 }
    fragments:
      frozenPatties: '{4 frozen-beef-patty}'
      beef: '{1 lb ground-chuck} into {4 ~ball}'
      thickness: ⅓ inch
      searTime: 2 minutes
      stack: two patties
      meltCheese: ''
  mushroom-swiss:
    title: Mushroom Swiss Burger
    keywords: [mushroom swiss]
    impliedWords: [cheese]
    easy: { totalMinutes: 30, activeMinutes: 30 }
    scratch: { totalMinutes: 40, activeMinutes: 40 }
    fragments:
      cheese: '{4 slice swiss-cheese}'
      stack: a patty and its share of the mushrooms

easy:
  totalMinutes: 20
  activeMinutes: 20
  steps:
    - minutes: 3
      text: >-
        Spread {2 tsp butter} on the cut sides of {2 hamburger-bun}. Toast cut side down in a large skillet over medium heat for 1–2 minutes, until golden. Set aside.
    - only: [bacon-cheese, double-bacon]
      minutes: 2
      text: >-
        Microwave {4 slice precooked-bacon} on a paper towel for 30–40 seconds, until sizzling. It crisps as it cools.
    - only: [mushroom-swiss]
      minutes: 9
      text: >-
        Slice {6 oz mushrooms}. Cook them in the skillet with {1 tbsp butter} over medium-high heat for 6–7 minutes, until the pan is dry and they brown. <finishMushrooms>
    - minutes: 14
      text: >-
        Put <frozenPatties> in the skillet straight from the freezer, in batches if needed, and sprinkle with {1/4 tsp salt} and {1/4 tsp black-pepper}. Cook over medium heat for 5–7 minutes per side, until well browned and 160°F in the center. <meltCheese>
    - minutes: 4
      text: >-
        While the meat cooks, thinly slice {1/2 tomato} and {1/4 red-onion}.
    - minutes: 2
      text: >-
        Spread {3 tbsp burger-sauce} over the toasted sides. Divide {1/2 cup bagged-shredded-lettuce}, {8 dill-pickles}, the tomato and the onion over the bottoms. Top each with <stack>, then close.

scratch:
  totalMinutes: 30
  activeMinutes: 30
  steps:
    - section: Make the burger sauce
      minutes: 4
      text: >-
        Stir together {2 tbsp mayonnaise}, {1 tbsp ketchup}, {1 tsp yellow-mustard}, {1/4 tsp paprika} and {1/4 tsp garlic-powder}. Mince {4 dill-pickles} and stir them in.
    - section: Prepare the toppings
      minutes: 5
      text: >-
        Thinly slice {1/2 tomato} and {1/4 red-onion}. Rinse the onion in cold water to soften its bite. Wash and dry {2 leaf leaf-lettuce|lettuce}.
    - only: [bacon-cheese, double-bacon]
      minutes: 10
      text: >-
        Lay {4 slice bacon} in a cold, heavy skillet. Cook over medium heat for 8–10 minutes, turning twice, until crisp. Drain on paper towels and pour off the fat.
    - only: [mushroom-swiss]
      minutes: 10
      text: >-
        Slice {6 oz cremini-mushrooms}. Cook them with {1 tbsp butter} in a heavy skillet over medium-high heat for 6–7 minutes, until the pan is dry and they brown. <finishMushrooms> Wipe out the skillet.
    - minutes: 3
      text: >-
        Spread {2 tsp butter} on the cut sides of {2 brioche-bun}. Toast cut side down in a large, heavy skillet over medium heat for 1–2 minutes, until golden. Set aside.
    - section: Cook the burgers
      minutes: 5
      text: >-
        Gently shape <beef>, without kneading. Press each into a patty <thickness> thick and wider than a bun, and dent the middle with your thumb so it stays flat. Sprinkle both sides with {1/2 tsp salt} and {1/4 tsp black-pepper}.
    - minutes: 10
      text: >-
        Heat {1 tsp vegetable-oil} in the skillet over medium-high heat until it shimmers. Sear the meat, in batches if needed, for <searTime> without moving it, until a dark crust forms. Flip and cook about as long again, until 160°F in the center. <meltCheese>
    - section: Build the burgers
      minutes: 3
      text: >-
        Spread the sauce over the toasted sides. Divide the lettuce, tomato, onion and {6 dill-pickles} over the bottoms. Top each with <stack>, then close.
