title: Miso Ramen
aliases: [Sapporo Ramen]
impliedWords: [noodles, soup, broth, corn, egg, bowl]
dishCategory: ramen
servings: 2

fragments:
  topping: pork
  cookTopping: >-
    Add {8 oz ground-pork} and cook 5–6 minutes, breaking it up, until browned and 160°F.
  broth: '{4 cup chicken-broth|low-sodium chicken broth}'
  heat: '{1 tsp doubanjiang}'
  finish: '{1 tbsp butter}'
  easyBroth: '{3 cup ramen-broth}'

variants:
  pork:
    title: Miso Ramen
  spicy:
    title: Spicy Miso Ramen
    impliedWords: [pork]
    fragments:
      heat: '{1 tbsp doubanjiang}'
      finish: '{1 1/2 tbsp chili-crisp}'
  vegetable:
    title: Vegetable Miso Ramen
    dishCategory: vegetable-ramen
    aliases: [Vegetable Ramen]
    impliedWords: [mushroom]
    fragments:
      topping: vegetables
      cookTopping: >-
        Add {6 oz shiitake-mushrooms|sliced shiitake caps} and {6 oz bok-choy}, quartered, and cook 5–6 minutes,
        turning, until browned and tender.
      broth: '{4 cup vegetable-broth|low-sodium vegetable broth}'
      easyBroth: '{3 cup vegetable-broth}, {1 tbsp soy-sauce}'

easy:
  totalMinutes: 20
  activeMinutes: 18
  steps:
    - minutes: 8
      text: >-
        Put a large pot of water on to boil. Heat {2 tsp sesame-oil} in a wide saucepan over medium-high heat.
        <cookTopping>
    - minutes: 7
      text: >-
        Stir in {2 tsp ginger-garlic-paste} and add <easyBroth>, {1 cup water} and {1/2 cup frozen-corn}. Simmer 3
        minutes, until the corn is hot. Turn the heat to low and whisk in {2 tbsp white-miso}.
    - minutes: 4
      text: >-
        Boil {6 oz ramen-noodles} in the large pot for 3–4 minutes, until springy, adding {3 oz bean-sprouts} for
        the last minute. Drain and put them in deep bowls.
    - minutes: 2
      text: Ladle the soup over the noodles. Top with {2 scallion}, thinly sliced, and <finish>.

scratch:
  totalMinutes: 50
  activeMinutes: 35
  steps:
    - section: Start the broth and eggs
      minutes: 25
      text: >-
        Warm <broth> with {1 sheet kombu} and {3 dried-shiitake} in a saucepan over medium heat until small
        bubbles appear. Cover and steep 20 minutes off the heat, then lift out the kombu and dried mushrooms.
    - minutes: 15
      text: >-
        Meanwhile, lower {2 egg} into a large pot of boiling water and boil 7 minutes, until the whites are set
        and the yolks jammy. Chill in cold water, peel and halve. Keep the pot for the noodles.
    - section: Make the miso base
      minutes: 6
      text: >-
        Crush {2 tbsp sesame-seeds} in a mortar or under a pan. Mix them with {3 tbsp white-miso}, <heat>,
        {1 tbsp mirin} and {2 tsp soy-sauce}. Separately, mince {3 clove garlic} and {1/2 oz ginger}.
    - minutes: 9
      text: >-
        Heat {1 tbsp sesame-oil} in a wok or deep skillet over medium-high heat. <cookTopping> Stir in the garlic
        and ginger for 1 minute.
    - minutes: 6
      text: >-
        Add the broth and {1/2 cup frozen-corn} and simmer over medium heat for 4 minutes. Turn the heat to low
        and stir in the miso mixture until dissolved. Keep it hot without boiling.
    - section: Finish the bowls
      minutes: 6
      text: >-
        Boil {6 oz ramen-noodles} in the large pot for 3–4 minutes, until springy, adding {3 oz bean-sprouts} for
        the last minute. Drain well and put them in deep bowls.
    - minutes: 3
      text: >-
        Ladle in the soup, heaping the <topping> and corn in the middle. Top with the egg halves, {2 scallion},
        thinly sliced, and <finish>.
