title: Fish and Chips
aliases: [Cod and Chips]
impliedWords: [beer, battered, fried, crispy, cod, tartar sauce, English, British, pub]
dishCategory: fish-and-chips
servings: 2

easy:
  totalMinutes: 38
  activeMinutes: 10
  steps:
    - minutes: 14
      text: >-
        Heat the oven to 425°F. Toss {12 oz frozen-fries} with {2 tsp vegetable-oil} and spread them in one layer on a sheet pan. Bake on the lower rack for 5 minutes, until thawed.
    - minutes: 22
      text: >-
        Put {6 frozen-battered-fish} on a second pan above the fries. Bake both at 425°F for 18–22 minutes, turning everything once, until the fries are browned and the fish is crisp and 165°F inside.
    - minutes: 2
      text: >-
        Sprinkle the fries with {1/4 tsp salt}. Serve with the fish, {1/4 cup tartar-sauce} and {1/2 lemon}, cut into wedges.

scratch:
  totalMinutes: 78
  activeMinutes: 65
  steps:
    - section: Soak the potatoes
      minutes: 22
      text: >-
        Peel {1 1/4 lb russet-potato|russet potatoes} and cut them into sticks ½ inch thick. Soak in cold water for 15 minutes, then drain and dry very well; wet potatoes make hot oil spit.
    - section: Make the tartar sauce
      minutes: 5
      text: >-
        While they soak, mince {6 dill-pickles} and {2 tsp capers}. Stir into {1/4 cup mayonnaise} with the juice of {1/4 lemon}.
    - section: Start the chips
      minutes: 22
      text: >-
        Pour oil 2 inches deep into a Dutch oven, filling it no more than halfway (the list counts only the {1/2 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 325°F on a thermometer. Fry the potatoes in batches for 6 minutes, until tender but still pale. Drain on paper towels. Turn off the burner while you prepare the fish, and set the oven to 200°F.
    - section: Batter and fry the fish
      minutes: 4
      text: >-
        Cut {12 oz cod} into {4 ~long piece}, no more than 1 inch thick. Pat dry, sprinkle with {1/4 tsp salt} and dust with {2 tbsp flour}.
    - minutes: 3
      text: >-
        Whisk {3/4 cup flour}, {1/4 cup cornstarch}, {1 tsp baking-powder} and {1/2 tsp salt}. Stir in {3/4 cup beer|cold lager beer} just until mixed. The batter should coat a finger and drip slowly; thin it with a splash more if needed.
    - minutes: 18
      text: >-
        Reheat the oil over medium-high heat to 365°F. Dip the fish in the batter and lower it in slowly with tongs, 2 pieces at a time. Fry 5–6 minutes, turning once, until deep golden and 145°F inside. Keep it in the oven on a rack set over a pan.
    - section: Finish the chips
      minutes: 7
      text: >-
        Skim the oil and bring it to 375°F. Fry the chips again, in batches, for 2–3 minutes, until golden and crisp. Drain and toss with {1/2 tsp salt}. Serve with the fish, the sauce and {1/2 lemon}, cut into wedges.
