title: Japchae
aliases: [Jap Chae, Chapchae, Chap Chae, Korean Glass Noodles]
impliedWords: [stir-fried, sweet potato, glass noodles, vegetables]
dishCategory: lo-mein
servings: 2

variants:
  beef:
    title: Beef Japchae
    keywords: [beef, bulgogi]
    fragments:
      main: beef
      easyMain: '{6 oz shaved-beef}'
      prepareMain: Cut {6 oz sirloin-steak} across the grain into thin strips.
      doneness: 4 minutes, until the mushrooms are soft and the beef is browned and at least 145°F
  chicken:
    title: Chicken Japchae
    dishCategory: chicken-lo-mein
    fragments:
      main: chicken
      easyMain: '{6 oz grilled-chicken-strips}'
      prepareMain: Cut {6 oz chicken-thighs} into thin strips.
      doneness: 5 minutes, until the mushrooms are soft and the chicken is 165°F
  vegetable:
    title: Vegetable Japchae
    dishCategory: vegetable-lo-mein
    keywords: [vegetable, tofu]
    fragments:
      main: tofu
      easyMain: '{6 oz baked-tofu|sliced baked tofu}'
      prepareMain: Press {7 oz extra-firm-tofu} dry and cut it into thin batons.
      doneness: 5 minutes, until the mushrooms are soft and the tofu is browned

easy:
  totalMinutes: 25
  activeMinutes: 20
  steps:
    - minutes: 14
      text: >-
        Bring a large pot of water to a boil. Boil {6 oz sweet-potato-noodles} for 6–7 minutes, until clear
        and chewy. Drain, rinse and snip them a few times with scissors.
    - minutes: 9
      text: >-
        Meanwhile, slice {4 oz cremini-mushrooms} and {1/2 onion}. Above 2 servings, divide all the
        ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in a large nonstick skillet over
        medium-high heat and stir-fry them with <easyMain> for <doneness>.
    - minutes: 3
      text: >-
        Add {3/4 cup matchstick-carrots} and {3 oz spinach} and toss over medium-high heat for 2 minutes,
        until the spinach wilts.
    - minutes: 3
      text: >-
        Add the noodles and {1/3 cup japchae-sauce} and toss 2 minutes, until it is absorbed. Finish with
        {2 tsp sesame-oil} and {2 tsp sesame-seeds}.

scratch:
  totalMinutes: 45
  activeMinutes: 42
  steps:
    - section: Mix the sauce and slice
      minutes: 4
      text: >-
        Put a large pot of water on to boil. Grate {2 clove garlic} and stir it with {1/4 cup soy-sauce},
        {2 tbsp brown-sugar}, {1 1/2 tbsp sesame-oil} and {1/4 tsp black-pepper}.
    - minutes: 12
      text: >-
        Cut {1 carrot} and {1/2 red-bell-pepper} into matchsticks. Thinly slice {1/2 onion} and the caps of
        {4 oz shiitake-mushrooms}. <prepareMain> Toss the <main> and mushrooms with {2 tbsp ~of the sauce}.
    - section: Cook each part
      minutes: 3
      text: >-
        Boil {4 oz spinach} for 30 seconds, until wilted. Lift it out, rinse it cold, squeeze it dry and put
        it in your largest bowl.
    - minutes: 9
      text: >-
        In the same water, boil {6 oz sweet-potato-noodles} for 6–7 minutes, until clear and chewy. Drain,
        rinse and snip them into 8-inch lengths.
    - minutes: 9
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Heat {2 tsp vegetable-oil} in
        a large nonstick skillet over medium-high heat. Stir-fry the onion, carrot and bell pepper for 3
        minutes, until just tender, and add them to the bowl. Add {2 tsp vegetable-oil} and stir-fry the
        <main> and mushrooms for <doneness>. Add them too.
    - section: Toss
      minutes: 5
      text: >-
        Cook the noodles with the remaining sauce in the skillet over medium heat for 2–3 minutes, until
        glossy and the pan is dry. Toss them through the bowl with {1 tbsp sesame-seeds} and serve warm.
