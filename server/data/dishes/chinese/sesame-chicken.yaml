title: Sesame Chicken
impliedWords: [crispy, fried, honey, seed, sauce, glazed, bowl]
dishCategory: glazed-chicken
servings: 2

variants:
  chicken:
    title: Sesame Chicken
    impliedWords: [breast, white meat, boneless]
    fragments:
      protein: chicken
      easyMinutes: 26
      easyProtein: >-
        Heat the oven to 425°F. Bake {12 oz frozen-chicken-tenders} on a sheet pan for 16–18 minutes, turning
        once, until well browned and 165°F inside. Do the next two steps while they bake, then cut them into
        bite-size pieces.
      prepareProtein: Cut {12 oz chicken-breast} into 1-inch pieces and pat them dry.
      doneness: 4–5 minutes, until puffed, golden and 165°F inside
  beef:
    title: Sesame Beef
    easy: { totalMinutes: 25, activeMinutes: 25 }
    fragments:
      protein: beef
      easyMinutes: 12
      easyProtein: >-
        Cut {12 oz sirloin-steak} into pencil-thick strips and dredge them in {1/4 cup cornstarch}. Heat
        {3 tbsp vegetable-oil} in a large skillet over medium-high heat. Fry one layer at a time for 3–4
        minutes, turning, until crisp and at least 145°F. Drain on paper towels and wipe the skillet clean.
      prepareProtein: Cut {12 oz sirloin-steak} across the grain into pencil-thick strips and pat them dry.
      doneness: 3 minutes, until puffed, golden and at least 145°F inside
  shrimp:
    title: Sesame Shrimp
    fragments:
      protein: shrimp
      easyMinutes: 22
      easyProtein: >-
        Heat the oven to 425°F. Bake {12 oz frozen-tempura-shrimp} on a sheet pan for 12–14 minutes, turning
        once, until crunchy and opaque in the center.
      prepareProtein: Peel and devein {12 oz shrimp} and pat them very dry.
      doneness: 2 minutes, until puffed, pale gold and opaque inside
  tofu:
    title: Sesame Tofu
    dishCategory: tofu-stir-fry
    easy: { totalMinutes: 25, activeMinutes: 25 }
    fragments:
      protein: tofu
      easyMinutes: 14
      easyProtein: >-
        Blot {14 oz extra-firm-tofu} dry, cut it into ¾-inch cubes and dredge them in {3 tbsp cornstarch}.
        Heat {3 tbsp vegetable-oil} in a large nonstick skillet over medium-high heat. Fry one layer at a time
        for 8–10 minutes, turning, until crunchy. Drain on paper towels and wipe the skillet clean.
      prepareProtein: Cut {14 oz extra-firm-tofu} into 1-inch cubes and press them dry between towels.
      doneness: 4–5 minutes, until puffed and golden

easy:
  totalMinutes: 30
  activeMinutes: 12
  steps:
    - minutes: <easyMinutes>
      text: <easyProtein>
    - minutes: 3
      text: >-
        Toast {1 tbsp sesame-seeds} in a large dry skillet over medium heat for 2 minutes, shaking it, until
        golden. Tip them onto a saucer.
    - minutes: 3
      text: >-
        Slice {1 scallion}. Heat {2 cup microwave-rice} for about 90 seconds per pouch, until steaming.
    - minutes: 3
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Simmer {1/2 cup sesame-sauce}
        and {1 tbsp honey} in the skillet over medium heat for 1–2 minutes, until bubbling all over. Turn off
        the heat and fold in the <protein>. Shower with the sesame seeds and scallion and serve with the rice.

scratch:
  totalMinutes: 50
  activeMinutes: 40
  steps:
    - section: Start the rice
      minutes: 23
      text: >-
        Rinse {1 cup white-rice} and bring it to a boil in a saucepan with {1 1/2 cup water}. Cover and cook
        over low heat for 17 minutes, until tender and dry. Keep it covered, off the heat.
    - section: Make the honey sesame glaze
      minutes: 3
      text: >-
        Meanwhile, toast {1 1/2 tbsp sesame-seeds} in a large dry skillet over medium heat for 2 minutes,
        shaking it, until golden. Tip them onto a saucer.
    - minutes: 7
      text: >-
        Grate {2 clove garlic} into a bowl. Whisk in {3 tbsp honey}, {1 tbsp brown-sugar}, {2 tbsp soy-sauce},
        {1 tbsp ketchup}, {1 1/2 tbsp rice-vinegar}, {1/3 cup water} and {2 tsp cornstarch}. Simmer in the
        skillet over medium heat for 2–3 minutes, stirring, until clear and syrupy. Take it off the heat and
        stir in {2 tsp sesame-oil}.
    - section: Batter and fry
      minutes: 8
      text: >-
        <prepareProtein> Season with {1/4 tsp salt} and {1/4 tsp white-pepper}. In a large bowl, whisk
        {1/3 cup flour}, {1/3 cup cornstarch}, {1/2 tsp baking-powder} and {1 egg}, adding up to
        {1/4 cup cold water} until the batter is smooth and runs off the whisk in a ribbon. Fold in the
        <protein>. Wash your hands, the knife and the board.
    - minutes: 16
      text: >-
        Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts only the
        {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 350°F on a
        thermometer. Lower in the pieces one by one so they stay separate, and fry in batches for <doneness>.
        Lift onto a rack.
    - minutes: 4
      text: >-
        Bring the oil to 375°F and fry the batches once more for 1 minute, until crunchy and a shade darker.
    - section: Toss and serve
      minutes: 3
      text: >-
        Thinly slice {1 scallion}. Above 4 servings, divide all the ingredients into batches from here on.
        Rewarm the glaze over medium heat for 1 minute, until it bubbles, then fold in the <protein> and half
        the sesame seeds. Top with the other half and the scallion, and serve with the rice.
