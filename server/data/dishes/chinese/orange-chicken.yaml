title: Orange Chicken
impliedWords: [crispy, fried, flavor, flavored, peel, sauce, glazed, spicy, bowl]
dishCategory: glazed-chicken
servings: 2

variants:
  chicken:
    title: Orange Chicken
    aliases: [Tangerine Chicken, Mandarin Orange Chicken]
    impliedWords: [boneless]
    fragments:
      protein: chicken
      easyMinutes: 22
      easyProtein: >-
        Heat the oven to 425°F. Spread {12 oz frozen-popcorn-chicken} on a sheet pan with space between the
        pieces. Bake 14–16 minutes, turning once, until very crisp and 165°F inside. Do the next two steps
        while it bakes.
      prepareProtein: Cut {12 oz chicken-thighs} into 1-inch pieces.
      doneness: 4–5 minutes, until golden and 165°F inside
  beef:
    title: Orange Beef
    aliases: [Tangerine Beef]
    easy: { totalMinutes: 25, activeMinutes: 25 }
    fragments:
      protein: beef
      easyMinutes: 12
      easyProtein: >-
        Slice {12 oz flank-steak} ¼ inch thick across the grain and toss it with {1/4 cup cornstarch}. Heat
        {3 tbsp vegetable-oil} in a large skillet over medium-high heat. Fry in uncrowded batches for 2
        minutes per side, until crusty and at least 145°F. Move to a plate and wipe out the skillet.
      prepareProtein: Slice {12 oz flank-steak} across the grain into bite-size strips ¼ inch thick.
      doneness: 2–3 minutes, until crusty and at least 145°F inside
  shrimp:
    title: Orange Shrimp
    fragments:
      protein: shrimp
      easyMinutes: 20
      easyProtein: >-
        Heat the oven to 425°F. Spread {12 oz frozen-breaded-shrimp} on a sheet pan. Bake 12–14 minutes,
        turning once, until crisp outside and opaque in the center.
      prepareProtein: Peel and devein {12 oz shrimp} and pat them dry.
      doneness: 2 minutes, until pale gold and opaque in the center
  tofu:
    title: Orange Tofu
    dishCategory: tofu-stir-fry
    easy: { totalMinutes: 25, activeMinutes: 25 }
    fragments:
      protein: tofu
      easyMinutes: 14
      easyProtein: >-
        Press {14 oz extra-firm-tofu} dry in a towel, cut it into 1-inch cubes and toss with
        {3 tbsp cornstarch}. Heat {3 tbsp vegetable-oil} in a large nonstick skillet over medium-high heat.
        Fry in one layer for 8–10 minutes, turning, until crisp all over. Move to a plate and wipe out the
        skillet.
      prepareProtein: Press {14 oz extra-firm-tofu} dry in a towel and tear it into 1-inch chunks.
      doneness: 4–5 minutes, until golden and firm

easy:
  totalMinutes: 30
  activeMinutes: 12
  steps:
    - minutes: <easyMinutes>
      text: <easyProtein>
    - minutes: 4
      text: >-
        Finely grate the zest of {1/2 orange}, then squeeze its juice. Thinly slice {2 scallion}.
    - minutes: 2
      text: >-
        Heat {2 cup microwave-jasmine-rice} for about 90 seconds per pouch, until steaming.
    - minutes: 4
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Put {1/2 cup orange-sauce},
        the zest, the juice and {1/4 tsp red-pepper-flakes} in a large skillet. Simmer over medium heat for
        2–3 minutes, until syrupy. Off the heat, toss in the <protein> to coat. Serve at once over the rice,
        topped with the scallions.

scratch:
  totalMinutes: 55
  activeMinutes: 45
  steps:
    - section: Marinate and start the rice
      minutes: 6
      text: >-
        <prepareProtein> Toss with {1 tbsp soy-sauce}, {1 tbsp shaoxing-wine} and {1/4 tsp white-pepper} and
        refrigerate while you make the rice and sauce. Wash your hands, the knife and the board.
    - minutes: 22
      text: >-
        Rinse {1 cup jasmine-rice} and bring it to a boil in a saucepan with {1 1/3 cup water}. Cover and cook
        over low heat for 15 minutes, until the water is absorbed. Leave it covered, off the heat. Start the
        next step as soon as the lid is on.
    - section: Mix the orange sauce
      minutes: 9
      text: >-
        Finely grate the zest of {1 orange} into a bowl and squeeze in its juice. Stir in {1/4 cup sugar},
        {3 tbsp rice-vinegar}, {2 tbsp soy-sauce}, {2 tbsp water} and {2 tsp cornstarch}. Separately, mince
        {2 clove garlic} and {2 tsp ginger}, and thinly slice {2 scallion}.
    - section: Coat and fry
      minutes: 6
      text: >-
        Beat {1 egg} and stir it into the <protein>. Mix {1/2 cup cornstarch}, {1/4 cup flour} and
        {1/2 tsp baking-powder} in a wide bowl. Lift out a few pieces at a time, press them into the mixture
        until no wet spots show, and lay them on a tray.
    - minutes: 16
      text: >-
        Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts only the
        {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 350°F on a
        thermometer. Fry the <protein> in uncrowded batches for <doneness>. Drain on a rack, and let the oil
        reheat between batches.
    - minutes: 4
      text: >-
        Raise the oil to 375°F and fry each batch again for 45–60 seconds, until deep gold and hard to the
        tap. This second fry keeps the crust crisp under the sauce.
    - section: Glaze and serve
      minutes: 4
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {2 tsp vegetable-oil} in
        a wok or large skillet over medium heat. Cook the garlic, ginger and {1/4 tsp red-pepper-flakes} for
        30 seconds, until fragrant. Stir the sauce, pour it in and simmer 2 minutes, until glossy and thick
        enough to coat a spoon.
    - minutes: 2
      text: >-
        Off the heat, add the <protein> and {1 tsp sesame-oil} and toss until every piece is glazed. Scatter
        with the scallions and serve at once with the rice.
