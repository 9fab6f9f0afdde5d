title: Cajun Pasta
aliases: [Cajun Alfredo, Cajun Penne]
impliedWords: [creamy, spicy, blackened, grilled, Alfredo, penne, fettuccine, pasta, sauce, Louisiana]
dishCategory: cream-pasta
servings: 2

variants:
  chicken:
    title: Cajun Chicken Pasta
    aliases: [Blackened Chicken Alfredo, Blackened Chicken Pasta]
    fragments:
      protein: chicken
      easyPrepare: Pat {10 oz chicken-tenderloins} dry.
      prepare: Slice {10 oz chicken-breast} horizontally into cutlets ½ inch thick.
      doneness: 3–4 minutes per side, until dark brown and 165°F inside
      addProtein: Slice the chicken on a clean board and lay it on top.
  shrimp:
    title: Cajun Shrimp Pasta
    dishCategory: shrimp-pasta
    aliases: [Blackened Shrimp Alfredo, Blackened Shrimp Pasta]
    fragments:
      protein: shrimp
      easyPrepare: Pat {10 oz shrimp|peeled large shrimp} dry.
      prepare: Peel and devein {10 oz shrimp} and pat them dry.
      doneness: 1–2 minutes per side, until firm and opaque
      addProtein: Fold in the shrimp.

easy:
  totalMinutes: 25
  activeMinutes: 20
  steps:
    - minutes: 21
      text: >-
        Bring a large pot of water to a boil with {2 tsp salt}. Boil {8 oz penne} for 10–11 minutes, until tender with a slight bite. Scoop out {1/2 cup pasta water}, drain and return the pasta to the pot.
    - minutes: 4
      text: >-
        Meanwhile, dice {1 roma-tomato}, slice {2 scallion} and set them aside. <easyPrepare> Toss the <protein> with {2 tsp cajun-seasoning}.
    - minutes: 9
      text: >-
        Heat {1 tbsp vegetable-oil} in a large skillet over medium-high heat. Cook the <protein>, in batches if needed, for <doneness>. Move to a plate.
    - minutes: 4
      text: >-
        Pour {1 1/4 cup alfredo-sauce} into the skillet with {1/2 tsp cajun-seasoning}. Simmer over low heat for 3 minutes, scraping up the spices, until hot and pale orange.
    - minutes: 3
      text: >-
        Stir the sauce into the penne, adding pasta water by the spoonful until it is silky. <addProtein> Scatter on the tomato and scallion.

scratch:
  totalMinutes: 42
  activeMinutes: 40
  steps:
    - section: Blacken the <protein>
      minutes: 3
      text: >-
        Put a large pot of water on to boil with {2 tsp salt}. In a small bowl, mix {2 tsp smoked-paprika}, {1/2 tsp garlic-powder}, {1/2 tsp onion-powder}, {1/2 tsp dried-thyme}, {1/4 tsp cayenne}, {1/4 tsp black-pepper} and {1/2 tsp salt}.
    - minutes: 10
      text: >-
        Slice {1/2 red-bell-pepper} and {2 scallion}, mince {3 clove garlic}, dice {1 roma-tomato} and set them aside. <prepare> Rub the <protein> with two-thirds of the spices.
    - minutes: 9
      text: >-
        Heat {1 tbsp vegetable-oil} in a large skillet over medium-high heat. Cook the <protein>, in batches if needed, for <doneness>. Move to a plate, and wipe any black bits out of the skillet.
    - section: Make the pasta and sauce
      minutes: 12
      text: >-
        Boil {8 oz penne} for 10 minutes, until tender with a firm center. Scoop out {3/4 cup pasta water}, drain and return the pasta to the pot.
    - minutes: 9
      text: >-
        While it boils, cook the bell pepper in {1 tbsp butter} in the skillet over medium heat for 3 minutes, until softened. Stir in the garlic and the remaining spices for 30 seconds. Add {1 cup heavy-cream} and simmer gently for 3–4 minutes, until it coats a spoon.
    - minutes: 4
      text: >-
        Pour the sauce over the penne. Stir in {1/2 cup parmesan|finely grated Parmesan}, adding pasta water until it is silky and a little loose. <addProtein> Scatter on the tomato and scallion.
