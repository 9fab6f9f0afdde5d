title: Szechuan Chicken
impliedWords: [spicy, hot, shredded, stir-fried, sauce]
dishCategory: stir-fry
servings: 2

variants:
  chicken:
    title: Szechuan Chicken
    dishCategory: chicken-stir-fry
    fragments:
      protein: chicken
      prepareProtein: Cut {12 oz chicken-thighs} into pencil-thin strips.
      doneness: 5 minutes, until well browned and 165°F inside
  beef:
    title: Szechuan Beef
    fragments:
      protein: beef
      prepareProtein: Cut {12 oz flank-steak} across the grain into pencil-thin strips.
      doneness: 3–4 minutes, until dry, well browned and at least 145°F
  shrimp:
    title: Szechuan Shrimp
    dishCategory: shrimp-stir-fry
    fragments:
      protein: shrimp
      prepareProtein: Peel and devein {12 oz shrimp} and blot them dry.
      doneness: 2–3 minutes, until curled and opaque

easy:
  totalMinutes: 20
  activeMinutes: 20
  steps:
    - minutes: 8
      text: Cut {2 stalk celery} and {1 green-bell-pepper} into thin strips. <prepareProtein>
    - minutes: 6
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {2 tbsp vegetable-oil} in
        a large skillet over medium-high heat. Stir-fry the <protein>, one layer at a time, for <doneness>.
        Lift onto a plate.
    - minutes: 4
      text: >-
        Stir-fry the celery, bell pepper and {1 cup matchstick-carrots} over medium-high heat for 2 minutes,
        until they start to bend. Return the <protein> with {1/3 cup szechuan-sauce} and {2 tsp chili-crisp}
        and toss 1 minute, until coated.
    - minutes: 2
      text: Heat {2 cup microwave-jasmine-rice} for about 90 seconds per pouch, until steaming, and serve alongside.

scratch:
  totalMinutes: 40
  activeMinutes: 35
  steps:
    - section: Marinate and start the rice
      minutes: 7
      text: >-
        <prepareProtein> Toss with {1 tsp soy-sauce}, {2 tsp shaoxing-wine} and {2 tsp cornstarch}, and refrigerate.
    - minutes: 22
      text: >-
        Rinse {1 cup jasmine-rice} and bring it to a boil in a saucepan with {1 1/3 cup water}. Cover and cook
        over low heat for 15 minutes, until the water is absorbed. Leave it covered, off the heat. Start the
        next step as soon as the lid is on.
    - section: Prepare the seasonings
      minutes: 4
      text: >-
        Toast {1 tsp sichuan-peppercorns} in a dry wok or large skillet over medium heat for 1–2 minutes,
        until fragrant. Tip them out and crush them finely.
    - minutes: 10
      text: >-
        Cut {2 stalk celery}, {1 carrot} and {1 green-bell-pepper} into matchsticks. Mince {3 clove garlic}
        and {1 tbsp ginger}. For the sauce, mix {2 tsp soy-sauce}, {2 tsp black-vinegar}, {1 tbsp sugar},
        {1 tsp cornstarch} and {1/4 cup water}.
    - section: Stir-fry
      minutes: 6
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {2 tbsp vegetable-oil} in
        the pan over high heat. Stir-fry the <protein>, one layer at a time, for <doneness>. Lift onto a
        plate.
    - minutes: 4
      text: >-
        Over medium heat, fry {1 1/2 tbsp doubanjiang}, {6 dried-red-chile}, the garlic and the ginger in
        {2 tsp vegetable-oil} for 1 minute, until the oil turns red. Add the vegetables and stir-fry over high
        heat for 2 minutes, until they start to bend.
    - minutes: 2
      text: >-
        Stir the sauce, add it with the <protein> and toss 1 minute, until it clings. Sprinkle with the
        crushed Sichuan peppercorns, starting with half, as they numb the tongue. Serve with the rice. The
        dried chiles are for flavor, not for eating.
