title: Philly Cheesesteak
aliases: [Cheesesteak, Philly Sandwich, Philly Sub, Philadelphia Cheesesteak]
impliedWords: [sandwich, sub, hoagie, onions, peppers, provolone, grilled]
dishCategory: sub
servings: 2

variants:
  beef:
    title: Philly Cheesesteak
    aliases: [Philly Steak]
    fragments:
      easyMeat: '{12 oz shaved-beef}, pulled apart,'
      meat: '{12 oz ribeye-steak}'
      doneness: 1–2 minutes more, until no red is left (at least 145°F)
      easyDoneness: <doneness>
      easySalt: '{1/2 tsp salt}'
  chicken:
    title: Chicken Philly Cheesesteak
    aliases: [Chicken Philly]
    fragments:
      easyMeat: '{10 oz grilled-chicken-strips}'
      meat: '{12 oz chicken-thighs}'
      doneness: 3–4 minutes more, until no pink is left and it reaches 165°F
      easyDoneness: 2 minutes more, until steaming hot
      easySalt: '{1/8 tsp salt}'

easy:
  totalMinutes: 20
  activeMinutes: 20
  steps:
    - minutes: 8
      text: >-
        Heat {2 tsp vegetable-oil} in a large skillet over medium-high heat. Add {8 oz frozen-peppers-and-onions} and cook 6–7 minutes, until the pan is dry and the edges brown. Move to a bowl.
    - minutes: 6
      text: >-
        Add {2 tsp vegetable-oil} and <easyMeat> in one layer, in batches if needed. Sprinkle with <easySalt>, {1/4 tsp garlic-powder} and {1/4 tsp black-pepper}. Sear over medium-high heat for 2 minutes, then chop and turn with a spatula for <easyDoneness>.
    - minutes: 3
      text: >-
        Stir in the vegetables and turn off the heat. Make a long mound for each sandwich, drape with {6 slice provolone} and cover the pan for 1–2 minutes, until melted.
    - minutes: 2
      text: >-
        Split {2 hoagie-roll}, leaving a hinge. Lay a roll over each mound, slide a spatula underneath and flip it onto a plate.

scratch:
  totalMinutes: 55
  activeMinutes: 35
  steps:
    - section: Chill the meat
      minutes: 30
      text: >-
        Lay <meat> flat on a plate and freeze for 30 minutes, until firm at the edges. Firm meat is much easier to slice thinly.
    - section: Brown the onions and peppers
      minutes: 18
      text: >-
        Meanwhile, thinly slice {1 onion} and {1/2 green-bell-pepper}. Cook them with {1 tbsp vegetable-oil} and {1/8 tsp salt} in a large, heavy skillet over medium heat for 12–15 minutes, stirring now and then, until soft and golden. Move to a bowl.
    - minutes: 3
      text: >-
        Split {2 hoagie-roll}, leaving a hinge, and spread with {2 tsp butter}. Toast cut side down in the skillet over medium heat for 1 minute, until barely golden. Set aside.
    - section: Cook the filling
      minutes: 8
      text: >-
        With your sharpest knife, slice the meat across the grain as thinly as you can, then chop the pile a few times. Toss with {1/2 tsp salt} and {1/4 tsp black-pepper}.
    - minutes: 7
      text: >-
        Heat {2 tsp vegetable-oil} in the skillet over high heat. Spread the meat in one layer, in batches if needed, and sear 2 minutes without stirring. Chop and turn it with a spatula for <doneness>.
    - section: Melt and fill
      minutes: 4
      text: >-
        Turn the heat to low. Stir in the vegetables, {1 tsp worcestershire-sauce}, {2 tbsp water} and {2 slice american-cheese} until creamy. Make a long mound for each sandwich, drape with {4 slice provolone} and cover for 1 minute, until melted.
    - minutes: 4
      text: >-
        Lay a roll over each mound, slide a spatula underneath and flip. Wrap tightly in foil for 2 minutes, so that the bread soaks up the juices.
