title: Patty Melt
impliedWords: [sandwich, burger, beef, Angus, grilled, onions, rye, Swiss, cheese, diner]
dishCategory: sandwich
servings: 2

fragments:
  build: >-
    Spread {1 1/2 tbsp butter|soft butter} over one side of {4 slice rye-bread} and turn the slices over. Coat them with the sauce and cover with {4 slice swiss-cheese}. Put the meat and onion on half of the slices and close with the rest, butter side out.
  griddle: >-
    Wipe out the skillet. Cook the sandwiches over medium-low heat, in batches if needed, for 2–3 minutes per side, pressing with a spatula, until the bread is crisp and the cheese has melted. Cut in half.

easy:
  totalMinutes: 30
  activeMinutes: 28
  steps:
    - minutes: 14
      text: >-
        Put {2 frozen-beef-patty} in a large skillet straight from the freezer, in batches if needed, and sprinkle with {1/4 tsp salt} and {1/4 tsp black-pepper}. Cook over medium heat for 5–7 minutes per side, until well browned and 160°F in the center. Move to a plate and spoon off all but a film of fat.
    - minutes: 7
      text: >-
        Add {1 1/2 cup frozen-chopped-onion}, which will spatter. Cook over medium-high heat for 6–7 minutes, until dry and brown. Stir in {1 tsp worcestershire-sauce} and scrape onto the plate.
    - minutes: 3
      text: Set out {3 tbsp burger-sauce}. <build>
    - minutes: 6
      text: <griddle>

scratch:
  totalMinutes: 55
  activeMinutes: 42
  steps:
    - section: Caramelize the onions
      minutes: 33
      text: >-
        Thinly slice {1 sweet-onion}. Cook it with {1 tbsp butter} and {1/8 tsp salt} in a large, heavy skillet over medium heat for 25–30 minutes, stirring often, until jammy and deep brown. Add a splash of water whenever the pan darkens. Move to a plate and wipe out the skillet.
    - section: Make the sauce
      minutes: 3
      text: >-
        Meanwhile, stir together {2 tbsp mayonnaise}, {2 tsp ketchup}, {2 tsp sweet-relish} and {1 tsp dijon-mustard}.
    - section: Cook the patties
      minutes: 4
      text: >-
        Gently shape {12 oz ground-chuck} into {2 ~oval patty}, a little larger than a slice of the bread, since the meat shrinks. Sprinkle with {1/2 tsp salt} and {1/4 tsp black-pepper}. Wash your hands.
    - minutes: 9
      text: >-
        Heat {1 tsp vegetable-oil} in the skillet over medium-high heat. Sear the meat, in batches if needed, for 3–4 minutes per side, until crusty and 160°F in the center. Move it to the plate and take the skillet off the heat.
    - section: Griddle the sandwiches
      minutes: 3
      text: <build>
    - minutes: 7
      text: <griddle>
