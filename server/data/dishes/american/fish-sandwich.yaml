title: Fish Sandwich
aliases: [Fish Burger, Cod Sandwich, Filet-O-Fish]
impliedWords: [fried, crispy, breaded, fillet, filet, tartar sauce, cheese]
dishCategory: chicken-sandwich
servings: 2

easy:
  totalMinutes: 30
  activeMinutes: 8
  steps:
    - minutes: 26
      text: >-
        Heat the oven to 425°F. Bake {4 frozen-breaded-fish} on a rack set in a sheet pan for 18–22 minutes, turning once, until crisp and 165°F inside.
    - minutes: 2
      text: >-
        Overlap the fillets in pairs and top them with {2 slice american-cheese}. Set {2 hamburger-bun} beside them, cut side up. Bake at 425°F for 1–2 minutes, until the cheese droops and the bread is warm.
    - minutes: 2
      text: >-
        Brighten {1/4 cup tartar-sauce} with the juice of {1/4 lemon} and spread it inside each bun. Fill with the fish and {1/2 cup bagged-shredded-lettuce}.

scratch:
  totalMinutes: 35
  activeMinutes: 35
  steps:
    - section: Make the tartar sauce
      minutes: 6
      text: >-
        Mince {6 dill-pickles} and stir them into {1/4 cup mayonnaise} with {1 tbsp onion|minced onion}, the juice of {1/4 lemon}, {1/4 tsp dried-dill} and {1/4 tsp sugar}. Refrigerate.
    - section: Bread the fish
      minutes: 4
      text: >-
        Cut {10 oz cod} into one piece per sandwich, a little wider than a bun and no more than ¾ inch thick. Pat very dry and sprinkle with {1/2 tsp old-bay} and {1/4 tsp salt}.
    - minutes: 7
      text: >-
        Put {1/4 cup flour} on a plate, beat {1 egg} in a shallow bowl and put {3/4 cup panko} on another plate. Coat the fish in flour, then egg, then panko, pressing the crumbs on. Wash the board, knife and your hands.
    - section: Fry and build
      minutes: 3
      text: >-
        Spread {2 tsp butter} on the cut sides of {2 hamburger-bun}. Toast cut side down in a deep, heavy skillet over medium heat for 1–2 minutes, until golden. Set aside and wipe out the skillet.
    - minutes: 12
      text: >-
        Pour oil ½ inch deep into the skillet (the list counts only the {3 tbsp vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 350°F, when a crumb sizzles at once. Fry the fish, without crowding, for 2–3 minutes per side, until golden and 145°F inside. Move to a rack and top right away with {2 slice american-cheese}.
    - minutes: 3
      text: >-
        Shred {2 leaf iceberg-lettuce}. Spread the tartar sauce inside each bun and fill with the fish and lettuce.
