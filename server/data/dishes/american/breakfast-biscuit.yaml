title: Breakfast Biscuit
impliedWords: [egg, cheese, buttermilk, sandwich]
dishCategory: breakfast-sandwich
servings: 2

fragments:
  eggs: >-
    Beat {3 egg} with {1/8 tsp salt}. Melt {2 tsp butter} in a nonstick skillet over medium-low heat. Pour in a thin layer of egg, in batches if needed, cover and cook 2–3 minutes, until set on top. Cut a piece for each biscuit and fold it to fit.
  build: >-
    Split each warm biscuit. Fill with <meat> the hot egg and {2 slice american-cheese}, divided evenly, and wait 1 minute for the cheese to soften.

variants:
  sausage:
    title: Sausage, Egg and Cheese Biscuit
    aliases: [Sausage Egg Biscuit]
    fragments:
      meat: the sausage,
      easyMeat: >-
        brown {2 sausage-patty} in a nonstick skillet over medium heat for 2–3 minutes per side, until hot in the center
      cookMeat: >-
        knead {6 oz ground-pork} with {1/2 tsp dried-sage}, {1/2 tsp brown-sugar}, {1/4 tsp salt} and {1/4 tsp black-pepper}. Press into {2 ~patty}, 4 inches wide. Cook in a nonstick skillet over medium heat for 3–4 minutes per side, until browned and 160°F inside
  bacon:
    title: Bacon, Egg and Cheese Biscuit
    aliases: [Bacon Egg Biscuit]
    fragments:
      meat: the bacon,
      easyMeat: >-
        cook {4 slice precooked-bacon} in a nonstick skillet over medium heat for 1 minute per side, until crisp
      cookMeat: >-
        halve {4 slice bacon} crosswise and cook in a nonstick skillet over medium heat for 8–10 minutes, turning twice, until crisp
  ham:
    title: Ham, Egg and Cheese Biscuit
    aliases: [Ham Egg Biscuit]
    fragments:
      meat: the ham,
      easyMeat: <cookMeat>
      cookMeat: >-
        fold {4 slice deli-ham} in half and sear in a nonstick skillet over medium heat for 1 minute per side, until browned at the edges
  egg-and-cheese:
    title: Egg and Cheese Biscuit
    dishCategory: egg-sandwich
    keywords: [egg and cheese]
    fragments: { meat: '' }

easy:
  totalMinutes: 25
  activeMinutes: 15
  steps:
    - minutes: 23
      text: >-
        Heat the oven to 350°F. Bake {2 biscuit-dough} on a sheet pan for 13–17 minutes, until tall and golden brown.
    - except: [egg-and-cheese]
      minutes: 6
      text: Meanwhile, <easyMeat>. Move to a plate and wipe out the skillet.
    - minutes: 5
      text: <eggs>
    - minutes: 2
      text: <build>

scratch:
  totalMinutes: 40
  activeMinutes: 35
  makes: [breakfast sausage]
  steps:
    - section: Make the biscuits
      minutes: 7
      text: >-
        Heat the oven to 425°F. Whisk {1 cup flour}, {2 tsp baking-powder}, {1 tsp sugar} and {1/4 tsp salt}. Coarsely grate in {4 tbsp butter|very cold butter} and toss to coat. Stir in {6 tbsp buttermilk|cold buttermilk} just until shaggy, adding a splash more if dry flour remains.
    - minutes: 7
      text: >-
        On a counter dusted with {1 tbsp flour}, pat the dough flat and fold it in half. Do this 4 times to build layers. Pat it ¾ inch thick and shape it into {2 ~square}, trimming the edges with a sharp knife for a taller rise.
    - minutes: 18
      text: Bake on a parchment-lined sheet pan at 425°F for 15–18 minutes, until risen and golden brown.
    - section: Cook the filling
      except: [egg-and-cheese]
      minutes: 12
      text: Meanwhile, <cookMeat>. Drain on paper towels and wipe out the skillet.
    - minutes: 5
      text: <eggs>
    - section: Build the sandwiches
      minutes: 2
      text: <build>
