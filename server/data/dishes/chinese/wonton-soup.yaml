title: Wonton Soup
impliedWords: [pork, shrimp, Cantonese, bok choy]
dishCategory: clear-soup
servings: 2

easy:
  totalMinutes: 15
  activeMinutes: 8
  steps:
    - minutes: 7
      text: >-
        Put {4 cup chicken-broth}, {1 tsp ginger-paste} and {2 tsp soy-sauce} in a pot over high heat. While
        it comes to a boil, quarter and rinse {6 oz bok-choy} and slice {2 scallion}.
    - minutes: 7
      text: >-
        Add {20 frozen-wontons} and simmer 3–4 minutes, or as the package directs, until they float and are
        165°F inside. Add the bok choy and simmer 1–2 minutes, until the stems are just tender.
    - minutes: 1
      text: Stir in {1 tsp sesame-oil} and {1/8 tsp white-pepper}. Ladle into bowls and top with the scallions.

scratch:
  totalMinutes: 50
  activeMinutes: 40
  makes: [wontons]
  steps:
    - section: Make the broth
      minutes: 28
      text: >-
        Thinly slice the green tops of {3 scallion} and set them aside. Peel and devein {3 oz shrimp}. Put the
        shells in a pot with {4 1/2 cup chicken-broth}, {4 slice ginger} and the scallion whites. Cover and
        simmer over low heat for 20 minutes, until fragrant, while you make the wontons.
    - section: Fill the wontons
      minutes: 7
      text: >-
        Chop the shrimp and combine them with half the scallion greens, {4 oz ground-pork}, {2 tsp soy-sauce},
        {2 tsp shaoxing-wine}, {1 tsp cornstarch}, {1/2 tsp sesame-oil} and {1/8 tsp white-pepper}. Stir hard
        in one direction for 2 minutes, until sticky.
    - minutes: 15
      text: >-
        Lay out {18 wonton-wrapper}, a few at a time, and put 2 level teaspoons of filling on each. Wet the
        edges, fold into a triangle and press out the air. Pull the two far corners together and pinch them
        with a dab of water.
    - section: Cook and serve
      minutes: 13
      text: >-
        Bring a large pot of water to a boil; cooking the wontons apart keeps the broth clear. Simmer them, up
        to 20 at a time, for 4–5 minutes, until they float and the filling is 160°F. Add {6 oz bok-choy},
        quartered and rinsed, for the last minute. Lift everything into bowls.
    - minutes: 3
      text: >-
        Season the hot broth with {2 tsp soy-sauce} and {1/2 tsp sesame-oil}. Strain it over the wontons and
        top with the remaining scallion greens.
