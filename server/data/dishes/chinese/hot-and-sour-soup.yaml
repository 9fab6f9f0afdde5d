title: Hot and Sour Soup
aliases: [Suan La Tang]
impliedWords: [spicy, Szechuan, Peking, tofu]
dishCategory: tofu-soup
servings: 2

fragments:
  broth: '{4 cup chicken-broth}'
  packetNote: ''

variants:
  pork:
    title: Hot and Sour Soup
    fragments:
      prepareMain: Cut {3 oz pork-loin} into matchsticks and toss with {1 tsp cornstarch}.
      main: pork
      doneness: the pork is pale and at least 145°F
      easyAddition: '{2 oz ham}'
  chicken:
    title: Chicken Hot and Sour Soup
    fragments:
      prepareMain: Cut {4 oz chicken-breast} into matchsticks and toss with {1 tsp cornstarch}.
      main: chicken
      doneness: the chicken is white and 165°F
      easyAddition: '{3 oz rotisserie-chicken}'
  vegetable:
    title: Vegetable Hot and Sour Soup
    fragments:
      broth: '{4 cup vegetable-broth}'
      packetNote: Some mixes contain meat or fish, so check the label.
      prepareMain: Cut {1 carrot} into matchsticks.
      main: carrot
      doneness: the carrot is just tender
      easyAddition: '{1/2 carrot}'

easy:
  totalMinutes: 15
  activeMinutes: 13
  steps:
    - minutes: 5
      text: Thinly slice {3 oz mushrooms}. Cut {5 oz firm-tofu} and <easyAddition> into thin strips. Beat {1 egg}.
    - minutes: 8
      text: >-
        Whisk {1 1/2 oz hot-and-sour-soup-mix} into {3 1/2 cup cold water} in a pot. Add everything you cut,
        bring to a boil and simmer 3 minutes, stirring, until thickened and the mushrooms are tender.
        <packetNote>
    - minutes: 2
      text: >-
        Drizzle the egg into the simmering soup and wait 30 seconds, until it sets in ribbons. Off the heat,
        sharpen with {1 tbsp rice-vinegar} and {1/4 tsp white-pepper}. Top with {1 scallion}, sliced.

scratch:
  totalMinutes: 45
  activeMinutes: 25
  steps:
    - section: Soak and slice
      minutes: 28
      text: >-
        Cover {4 dried-shiitake} and {1/4 oz wood-ear-mushrooms} with boiling water and soak 25 minutes, until
        soft. Rinse, cut away the stems and hard spots, and slice thinly.
    - minutes: 9
      text: >-
        While they soak, cut {5 oz firm-tofu} and {1/2 cup bamboo-shoots} into thin strips, slice {1 scallion}
        and beat {1 egg}. <prepareMain>
    - section: Simmer the soup
      minutes: 10
      text: >-
        Bring <broth>, {1 1/2 tbsp soy-sauce} and {1/2 tsp sugar} to a boil in a pot. Stir in the <main>,
        mushrooms and bamboo shoots and simmer 5 minutes, until <doneness>.
    - minutes: 3
      text: >-
        Mix {3 tbsp cornstarch} with {1/4 cup cold water} and stir it in. Add the tofu and simmer 2 minutes,
        until the soup coats a spoon.
    - minutes: 1
      text: >-
        Pour in the egg in a thin stream, circling the pot. Wait 30 seconds, until it sets, then stir once and
        turn off the heat.
    - section: Season
      minutes: 2
      text: >-
        Stir in {3 tbsp black-vinegar}, {3/4 tsp white-pepper} and {1 tsp sesame-oil}. They go in last because
        boiling dulls them. Top with the scallion and {1 tsp chili-oil}.
