title: Breakfast Sandwich
impliedWords: [egg, cheese, English muffin, toasted]
dishCategory: breakfast-sandwich
servings: 2

fragments:
  meatMinutes: 10
  addMeat: Add the <meat>.

variants:
  bacon:
    title: Bacon, Egg and Cheese Sandwich
    aliases: [Bacon Egg and Cheese, Bacon and Egg Sandwich]
    fragments:
      meat: bacon
      easyMeat: Microwave {4 slice precooked-bacon} on a paper towel for 30–40 seconds, until sizzling.
      prepareMeat: Halve {4 slice bacon} crosswise and lay the pieces in a cold nonstick skillet.
      cookMeat: >-
        Cook over medium heat for 8–10 minutes, turning twice, until crisp. Drain on paper towels and wipe out the skillet.
  sausage:
    title: Sausage, Egg and Cheese Sandwich
    aliases: [Sausage Egg and Cheese, Sausage and Egg Sandwich, Sausage McMuffin with Egg]
    fragments:
      meat: sausage
      easyMeat: Microwave {2 sausage-patty} on a paper towel for 60–90 seconds, until hot in the center.
      prepareMeat: >-
        Knead {6 oz ground-pork} with {1/2 tsp dried-sage}, {1/2 tsp brown-sugar}, {1/4 tsp salt}, {1/4 tsp black-pepper} and {1/8 tsp red-pepper-flakes} until sticky. Press into {2 ~patty}, 4 inches wide.
      cookMeat: >-
        Cook in a nonstick skillet over medium heat for 3–4 minutes per side, until browned and 160°F inside. Move to a plate and wipe out the skillet.
  ham:
    title: Ham, Egg and Cheese Sandwich
    aliases: [Ham Egg and Cheese, Ham and Egg Sandwich, Egg McMuffin]
    scratch: { totalMinutes: 22, activeMinutes: 22 }
    fragments:
      meat: ham
      meatMinutes: 5
      easyMeat: Microwave {4 slice deli-ham} on a plate for 20–30 seconds, until steaming.
      prepareMeat: Cut {4 oz ham} into thin slices that fit a muffin and brush them with {2 tsp honey}.
      cookMeat: >-
        Sear the ham in a nonstick skillet over medium heat for 1–2 minutes per side, until glazed and browned at the edges. Move to a plate and wipe out the skillet.
  egg-and-cheese:
    title: Egg and Cheese Sandwich
    dishCategory: egg-sandwich
    aliases: [Egg and Cheese Muffin]
    keywords: [egg and cheese]
    scratch: { totalMinutes: 15, activeMinutes: 15 }
    fragments: { easyMeat: '', prepareMeat: '', cookMeat: '', addMeat: '' }

easy:
  totalMinutes: 12
  activeMinutes: 12
  steps:
    - minutes: 5
      text: >-
        Split {2 english-muffin} and toast in a toaster for 2–3 minutes, until golden. <easyMeat>
    - minutes: 5
      text: >-
        Melt {2 tsp butter} in a nonstick skillet over medium heat. Crack in {2 egg}, in batches if needed. Break each yolk and sprinkle with {1/8 tsp salt}. Cook 2 minutes, until nearly set. Flip, top with {2 slice american-cheese} and cover for 1 minute, until the egg is firm.
    - minutes: 2
      text: >-
        Spread {4 tsp chipotle-mayo} over the toasted sides. Fill each muffin with an egg. <addMeat>

scratch:
  totalMinutes: 28
  activeMinutes: 28
  makes: [breakfast sausage]
  steps:
    - section: Make the spicy spread
      minutes: 2
      text: Stir together {4 tsp mayonnaise}, {1 tsp hot-sauce} and {1/8 tsp smoked-paprika}.
    - section: Cook the <meat>
      minutes: 4
      text: <prepareMeat>
    - minutes: <meatMinutes>
      text: <cookMeat>
    - section: Cook the eggs and build
      minutes: 3
      text: >-
        Split {2 english-muffin} and spread with {2 tsp butter}. Toast cut side down in a nonstick skillet over medium heat for 2 minutes, until golden. Set aside.
    - minutes: 5
      text: >-
        Beat {4 egg} with {1/4 tsp salt}. Melt {2 tsp butter} in the skillet over medium-low heat. Pour in a thin layer of egg, in batches if needed, and cook 2–3 minutes, lifting the edges so that wet egg runs underneath, until set. Cut a piece for each sandwich and fold it to fit.
    - minutes: 3
      text: >-
        Coat the toasted sides with the spread. Fill with the hot egg and {2 slice american-cheese}. <addMeat> Wrap each sandwich in foil for 2 minutes to melt the cheese.
