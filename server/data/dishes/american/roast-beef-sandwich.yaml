title: Roast Beef Sandwich
aliases: [Roast Beef Sub, Roast Beef Hoagie, Roast Beef Hero, Roast Beef and Cheddar]
impliedWords: [sandwich, sub, cheddar, cheese, horseradish, lettuce, tomato, deli]
dishCategory: sub
servings: 2

easy:
  totalMinutes: 8
  activeMinutes: 8
  steps:
    - minutes: 4
      text: >-
        Stir {3 tbsp garlic-aioli} with {1 tbsp horseradish}. Thinly slice {1 roma-tomato} and sprinkle it with {1/8 tsp black-pepper}.
    - minutes: 2
      text: >-
        Split {2 hoagie-roll}, leaving a hinge, and coat the cut sides with the sauce. Add {4 slice cheddar} and {8 oz deli-roast-beef} in loose folds, divided evenly.
    - minutes: 2
      text: >-
        Top with the tomato, {1 cup bagged-shredded-lettuce} and {1/4 cup fried-onions}. Close, press and cut in half.

scratch:
  totalMinutes: 100
  activeMinutes: 25
  steps:
    - section: Roast the beef
      minutes: 8
      text: >-
        Heat the oven to 275°F. Pat dry {12 oz round-steak}, bought about 1½ inches thick. Rub it with {3/4 tsp salt}, {1/2 tsp black-pepper}, {1/2 tsp garlic-powder} and {1/4 tsp dried-thyme}. Wash your hands.
    - minutes: 6
      text: >-
        Heat {2 tsp vegetable-oil} in a heavy skillet over medium-high heat. Sear the beef, in batches if needed, for 2 minutes per side, until well browned.
    - minutes: 40
      text: >-
        Move it to a rack set in a sheet pan. Roast at 275°F for 25–40 minutes, until 145°F in the center. Check a small or thin piece after 15 minutes, since this lean cut dries out.
    - minutes: 35
      text: Rest it 10 minutes, then refrigerate it 25 minutes, until firm enough to slice thinly.
    - section: Make the horseradish sauce
      minutes: 6
      text: >-
        Meanwhile, stir together {2 tbsp mayonnaise}, {2 tbsp sour-cream}, {1 tbsp horseradish} and {1 tsp dijon-mustard}. Thinly slice {1 roma-tomato} and {1/4 red-onion}, and wash and dry {4 leaf leaf-lettuce|lettuce}.
    - section: Build the sandwiches
      minutes: 5
      text: >-
        With your sharpest knife, slice the beef across the grain as thinly as you can; thick slices are chewy. Sprinkle with {1/8 tsp salt}.
    - minutes: 3
      text: >-
        Split {2 hoagie-roll}, leaving a hinge, and coat the cut sides with the sauce. Fill with {4 slice cheddar}, the beef, tomato, onion and lettuce, divided evenly. Close, press and cut in half.
