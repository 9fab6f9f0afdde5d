title: Mozzarella Sticks
aliases: [Fried Mozzarella, Fried Cheese Sticks, Mozz Sticks, Mozzarella Stix, Mozzarella Cheesesticks]
impliedWords: [cheese, fried, crispy, breaded, marinara, sauce]
dishCategory: fried-bites
servings: 2

easy:
  totalMinutes: 20
  activeMinutes: 5
  steps:
    - minutes: 18
      text: >-
        Heat the oven to 425°F. Roll {12 frozen-mozzarella-sticks}, straight from the freezer, in {2 tsp olive-oil} on a foil-lined sheet pan and space them apart. Bake 8–10 minutes, turning once, until crisp and the first bit of cheese shows.
    - minutes: 2
      text: Meanwhile, microwave {1/2 cup marinara-sauce} in a covered bowl for 1 minute, until hot.
    - minutes: 2
      text: Sprinkle the sticks with {1 tbsp parmesan|grated Parmesan}, cool them 2 minutes and serve with the sauce.

scratch:
  totalMinutes: 95
  activeMinutes: 40
  steps:
    - section: Bread and freeze the cheese
      minutes: 5
      text: >-
        Halve {6 string-cheese|mozzarella string cheese stick} crosswise. Put {1/4 cup flour} on a plate and beat {2 egg} in a bowl. On another plate, mix {1 cup breadcrumbs}, {2 tbsp parmesan|grated Parmesan}, {1 tsp italian-seasoning}, {1/2 tsp garlic-powder} and {1/4 tsp salt}.
    - minutes: 10
      text: >-
        Roll each piece in flour, egg and crumbs, then in egg and crumbs again. Cover the ends well, because cheese leaks through any gap.
    - minutes: 60
      text: Freeze on a tray for 1 hour, until hard.
    - section: Make the marinara
      minutes: 16
      text: >-
        Meanwhile, mince {1 clove garlic} and cook it in {2 tsp olive-oil} in a saucepan over medium heat for 1 minute, until fragrant. Add {1 cup crushed-tomatoes}, {1/4 tsp dried-oregano}, {1/4 tsp sugar} and {1/8 tsp salt}. Simmer over low heat for 10–12 minutes, until thick.
    - section: Fry the sticks
      minutes: 9
      text: >-
        Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 360°F on a thermometer.
    - minutes: 10
      text: >-
        Brush off any frost. Fry 4 sticks at a time at 350–360°F for 90 seconds to 2 minutes, until golden; lift them out at once if cheese shows. Drain on paper towels for 2 minutes and serve with the warm marinara.
