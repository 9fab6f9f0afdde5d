title: General Tso's Chicken
impliedWords: [crispy, fried, spicy, hot, broccoli, sauce, bowl]
dishCategory: glazed-chicken
servings: 2

fragments:
  broth: '{1/4 cup chicken-broth}'

variants:
  chicken:
    title: General Tso's Chicken
    aliases: [General's Chicken]
    fragments:
      protein: chicken
      easyProtein: Spread {12 oz frozen-popcorn-chicken} over the rest of the pan.
      easyDoneness: 15–18 minutes, turning once, until the chicken is crisp and 165°F inside
      prepareProtein: Cut {12 oz chicken-thighs} into 1¼-inch chunks.
      doneness: 4–5 minutes, until deep brown, craggy and 165°F inside
  tofu:
    title: General Tso's Tofu
    dishCategory: tofu-stir-fry
    aliases: [General's Tofu]
    fragments:
      protein: tofu
      broth: '{1/4 cup water}'
      easyProtein: >-
        Cube {12 oz baked-tofu}, toss it with {1 tbsp vegetable-oil} and then {2 tbsp cornstarch}, and spread
        it over the rest of the pan.
      easyDoneness: 16–18 minutes, turning once, until the tofu is crisp at the corners
      prepareProtein: Press {14 oz extra-firm-tofu} firmly between towels and break it into 1¼-inch chunks.
      doneness: 4–5 minutes, until deep brown and craggy
  shrimp:
    title: General Tso's Shrimp
    aliases: [General's Shrimp]
    fragments:
      protein: shrimp
      easyProtein: Spread {12 oz frozen-breaded-shrimp} over the rest of the pan.
      easyDoneness: 13–15 minutes, turning once, until the shrimp are crisp and opaque inside
      prepareProtein: Peel, devein and dry {12 oz shrimp}.
      doneness: 2–3 minutes, until crunchy and opaque inside
  beef:
    title: General Tso's Beef
    aliases: [General's Beef]
    easy: { totalMinutes: 25, activeMinutes: 25 }
    fragments:
      protein: beef
      prepareProtein: Slice {12 oz flank-steak} across the grain into bite-size pieces ¼ inch thick.
      doneness: 3 minutes, until deep brown, craggy and at least 145°F inside

easy:
  totalMinutes: 33
  activeMinutes: 12
  steps:
    - except: [beef]
      minutes: 8
      text: >-
        Heat the oven to 425°F. Cut {6 oz broccoli} into florets, toss with {2 tsp vegetable-oil} and put them
        at one end of a sheet pan. <easyProtein> Use a second pan if the pieces touch.
    - except: [beef]
      minutes: 18
      text: Bake at 425°F for <easyDoneness> and the broccoli is browned at the tips.
    - only: [beef]
      minutes: 6
      text: >-
        Cut {6 oz broccoli} into florets. Microwave them in a covered bowl with {2 tbsp water} for 2–3
        minutes, until just tender.
    - only: [beef]
      minutes: 12
      text: >-
        Slice {12 oz flank-steak} ¼ inch thick across the grain and coat it with {1/4 cup cornstarch}. Heat
        {3 tbsp vegetable-oil} in a large skillet over medium-high heat and fry in batches for 2 minutes per
        side, until crusty and at least 145°F. Move to a plate and wipe out the skillet.
    - minutes: 3
      text: >-
        Slice {2 scallion}. Heat {2 cup microwave-rice} for about 90 seconds per pouch, until steaming.
    - minutes: 4
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Sizzle the scallions and
        {1/2 tsp red-pepper-flakes} in {1 tsp vegetable-oil} in a large skillet over medium heat for 30
        seconds. Add {1/2 cup general-tso-sauce} and {1 tsp white-vinegar} and simmer 1 minute, until sticky.
        Toss in the <protein> and serve with the broccoli and rice.

scratch:
  totalMinutes: 55
  activeMinutes: 45
  steps:
    - section: Marinate the <protein>
      minutes: 7
      text: >-
        <prepareProtein> Beat {1 egg} with {1 tbsp soy-sauce} and {1 tbsp shaoxing-wine}. Set aside
        {2 tbsp ~of this marinade} for the coating, then turn the <protein> in the rest and refrigerate.
    - section: Make the rice and sauce
      minutes: 23
      text: >-
        Rinse {1 cup white-rice}, add {1 1/2 cup water} and bring to a boil in a saucepan. Cover and cook over
        low heat for 17 minutes, until the water is gone. Leave the lid on until serving. Start the next step
        as soon as the lid is on.
    - minutes: 8
      text: >-
        Stir together <broth>, {3 tbsp sugar}, {2 tbsp rice-vinegar}, {2 tbsp soy-sauce},
        {1 tbsp hoisin-sauce}, {1 tsp sesame-oil} and {2 tsp cornstarch}. Mince {3 clove garlic} and
        {2 tsp ginger}, cut {2 scallion} into 1-inch lengths and cut {6 oz broccoli} into florets.
    - section: Fry the <protein>
      minutes: 6
      text: >-
        Whisk {1/2 cup cornstarch}, {1/3 cup flour} and {1/2 tsp baking-powder}. Drizzle in the reserved
        marinade and rub it into small clumps, which become the crunchy ridges. Add the <protein> piece by
        piece and press the coating on.
    - minutes: 17
      text: >-
        Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts only the
        {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 365°F on a
        thermometer. Shake off loose coating and fry in small batches for <doneness>. Drain on a rack, and let
        the oil recover before the next batch.
    - section: Finish
      minutes: 3
      text: Microwave the broccoli in a covered bowl with {2 tbsp water} for 2–3 minutes, until just tender.
    - minutes: 5
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {2 tsp vegetable-oil} in
        a wok or large skillet over medium heat. Stir-fry {8 dried-red-chile}, the garlic, ginger and
        scallions for 1 minute, until the chiles darken. Stir the sauce, add it and simmer 1–2 minutes, until
        thick and shiny. Fold in the <protein>. Ring with the broccoli and serve with the rice; the chiles are
        for flavor, not for eating.
