title: Cheese Fries
aliases: [Cheesy Fries, Cheddar Fries]
impliedWords: [French, cheddar, sauce, smothered]
dishCategory: fries
servings: 2

variants:
  plain:
    title: Cheese Fries
    fragments:
      easyTopping: ''
      finish: ''
  chili:
    title: Chili Cheese Fries
    aliases: [Chili Fries]
    impliedWords: [loaded, beef]
    scratch: { totalMinutes: 70, activeMinutes: 40 }
    fragments:
      easyTopping: >-
        Microwave {1 cup canned-chili} in a covered bowl for 2 minutes, stirring once, until bubbling.
      finish: Spoon on the chili and scatter with {2 scallion}, sliced.
  bacon:
    title: Loaded Bacon Cheese Fries
    aliases: [Loaded Fries, Bacon Fries]
    impliedWords: [fully, sour cream]
    scratch: { totalMinutes: 70, activeMinutes: 35 }
    fragments:
      easyTopping: >-
        Microwave {4 slice precooked-bacon} on a paper towel for 40–50 seconds, until sizzling, then crumble it.
      finish: Top with the bacon, {3 tbsp sour-cream} and {2 scallion}, sliced.

easy:
  totalMinutes: 36
  activeMinutes: 10
  steps:
    - minutes: 32
      text: >-
        Heat the oven to 450°F. Toss {14 oz frozen-fries} with {2 tsp vegetable-oil} and spread them in one layer on a sheet pan. Bake 20–24 minutes, turning once, until extra crisp, so that they hold up under the sauce.
    - minutes: 3
      text: <easyTopping>
    - minutes: 2
      text: >-
        Push the fries together and scatter with {1/2 cup cheddar|shredded cheddar}. Bake at 450°F for 2 minutes, until melted.
    - minutes: 2
      text: >-
        Microwave {1/2 cup cheese-sauce} for 45–60 seconds, stirring once, until it pours. Drizzle it over the fries. <finish>

scratch:
  totalMinutes: 65
  activeMinutes: 25
  steps:
    - section: Make the oven fries
      minutes: 20
      text: >-
        Heat the oven to 450°F. Scrub {1 1/4 lb russet-potato|russet potatoes} and cut them into sticks ⅓ inch thick. Soak in hot tap water for 10 minutes, then drain and dry very well.
    - minutes: 40
      text: >-
        Toss with {2 tsp cornstarch}, then {3 tbsp vegetable-oil} and {1/2 tsp salt}. Spread on a sheet pan without touching, using more pans if needed. Bake at 450°F on the lowest rack for 20 minutes. Turn with a thin spatula and bake 10–15 minutes more, until browned and crisp. Do the next steps while they bake.
    - section: Make the chili
      only: [chili]
      minutes: 8
      text: >-
        Finely chop {1/4 onion}. Cook it with {6 oz ground-beef} in a skillet over medium-high heat for 5–6 minutes, breaking the meat up finely, until browned and 160°F. Spoon off the fat.
    - only: [chili]
      minutes: 16
      text: >-
        Add {2 tsp chili-powder}, {1/2 tsp ground-cumin}, {1/4 tsp salt}, {1/2 cup tomato-sauce} and {1/3 cup water}. Simmer over low heat for 12–15 minutes, until thick.
    - section: Cook the bacon
      only: [bacon]
      minutes: 10
      text: >-
        Chop {4 slice bacon}. Cook it in a skillet over medium heat for 7–8 minutes, until crisp. Drain on paper towels.
    - section: Make the cheese sauce
      minutes: 6
      text: >-
        Melt {1 tbsp butter} in a saucepan over medium heat and whisk in {1 tbsp flour} for 1 minute. Slowly whisk in {3/4 cup milk}. Simmer 2–3 minutes, whisking, until it coats a spoon.
    - minutes: 3
      text: >-
        Off the heat, stir in {3 oz cheddar}, grated, a handful at a time, until smooth. Add {1/2 tsp yellow-mustard} and {1/8 tsp salt}, and cover to keep warm.
    - section: Serve
      minutes: 3
      text: Pile the fries on a platter and pour the cheese sauce over them. <finish>
