title: Yaki Udon
aliases: [Yakiudon, Stir-Fried Udon]
impliedWords: [stir-fried, noodles, bowl]
dishCategory: lo-mein
servings: 2

fragments:
  sauceBase: '{2 tbsp soy-sauce}, {1 tbsp oyster-sauce}'
  garnish: '{1/4 cup bonito-flakes}'

variants:
  chicken:
    title: Chicken Yaki Udon
    dishCategory: chicken-lo-mein
    fragments:
      protein: chicken
      prepareProtein: Cut {8 oz chicken-thighs} into thin strips.
      cookProtein: stir-fry 5 minutes, until golden and 165°F inside
  beef:
    title: Beef Yaki Udon
    keywords: [beef, steak]
    fragments:
      protein: beef
      prepareProtein: Pull {8 oz shaved-beef} apart into bite-size pieces.
      cookProtein: stir-fry 2–3 minutes, until browned and at least 145°F
  shrimp:
    title: Shrimp Yaki Udon
    dishCategory: shrimp-lo-mein
    fragments:
      protein: shrimp
      prepareProtein: Peel and devein {8 oz shrimp} and pat them dry.
      cookProtein: sear 1–2 minutes per side, until pink and opaque
  tofu:
    title: Tofu and Vegetable Yaki Udon
    dishCategory: vegetable-lo-mein
    keywords: [tofu, vegetable]
    fragments:
      protein: tofu
      prepareProtein: Press {8 oz extra-firm-tofu} dry and cut it into finger-size sticks.
      cookProtein: cook 5–6 minutes, turning, until golden
      sauceBase: '{3 tbsp soy-sauce}'
      garnish: '{2 tsp sesame-seeds}'

easy:
  totalMinutes: 20
  activeMinutes: 20
  steps:
    - minutes: 5
      text: >-
        Cover {14 oz udon-noodles|precooked udon noodles} with boiling water for 2 minutes, tease them apart
        and drain. <prepareProtein>
    - minutes: 6
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in
        a large nonstick skillet over medium-high heat. Add the <protein> and <cookProtein>. Move to a plate.
    - minutes: 5
      text: >-
        Add {10 oz frozen-stir-fry-vegetables} and cook over medium-high heat for 4–5 minutes, until hot, with
        no water left in the pan.
    - minutes: 3
      text: >-
        Add the noodles, the <protein>, {3 tbsp teriyaki-sauce}, {1 tbsp soy-sauce} and {1 tbsp butter}. Toss
        2 minutes, until the noodles are glazed. Top with <garnish>.

scratch:
  totalMinutes: 32
  activeMinutes: 30
  steps:
    - section: Make the sauce
      minutes: 3
      text: >-
        Put a pot of water on to boil. Stir together <sauceBase>, {1 1/2 tbsp mirin}, {1 tsp brown-sugar} and
        {1 tsp sesame-oil}.
    - section: Prepare the stir-fry
      minutes: 10
      text: >-
        Cut {5 oz green-cabbage} into wide ribbons and {2 scallion} into short lengths. Thinly slice
        {1/2 onion}, {1 carrot} and the caps of {3 oz shiitake-mushrooms}. <prepareProtein>
    - minutes: 3
      text: >-
        Boil {14 oz udon-noodles|fresh or frozen udon noodles} for 1 minute, just until the strands come
        apart. Rinse and drain well.
    - section: Fry the noodles
      minutes: 6
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in
        a wok or large skillet over medium-high heat. Add the <protein> and <cookProtein>. Move to a plate.
    - minutes: 5
      text: >-
        Add {1 tbsp vegetable-oil} with the onion, carrot and mushrooms and stir-fry over high heat for 2
        minutes. Add the cabbage and cook 2 minutes, until its edges brown.
    - minutes: 4
      text: >-
        Add the noodles, <protein>, scallions and sauce. Toss over high heat for 2 minutes, until the noodles
        are evenly brown and the pan is dry. Top with <garnish>.
