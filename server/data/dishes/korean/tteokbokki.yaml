title: Tteokbokki
aliases: [Ddukbokki, Dukbokki, Ddeokbokki, Tteok Bokki, Topokki, Tokbokki, Dduk Bok Ki, Spicy Rice Cakes]
impliedWords: [spicy, rice cakes, fish cakes, egg, gochujang]
dishCategory: penne
servings: 2

variants:
  classic:
    title: Tteokbokki
    keywords: []
  cheese:
    title: Cheese Tteokbokki
    keywords: [cheese, cheesy, mozzarella]
    easy: { totalMinutes: 28, activeMinutes: 18 }
    scratch: { totalMinutes: 48, activeMinutes: 28 }

easy:
  totalMinutes: 25
  activeMinutes: 17
  steps:
    - minutes: 10
      text: >-
        Soak {12 oz korean-rice-cakes} in warm water for 10 minutes, pulling them apart, then drain.
        Meanwhile, cut {4 oz korean-fish-cakes} into bite-size triangles and slice {2 scallion}.
    - minutes: 13
      text: >-
        Bring {1 1/2 cup water}, {1/3 cup gochujang-sauce} and {1 tsp dashi-powder} to a boil in a deep
        skillet (a wide pot above 4 servings). Add the rice cakes and fish cakes. Simmer over medium heat for
        8–10 minutes, scraping the bottom often, until the rice cakes are soft right through and the sauce
        coats them. Add a splash of water if the pan dries first.
    - only: [cheese]
      minutes: 3
      text: >-
        Scatter {3 oz mozzarella|shredded mozzarella} on top. Cover and cook over low heat for 2 minutes, until melted.
    - minutes: 2
      text: >-
        Top with the scallions, {1 tsp sesame-oil} and {1 tsp sesame-seeds} and eat hot. The rice cakes are
        very chewy, so cut them small for children.

scratch:
  totalMinutes: 45
  activeMinutes: 27
  steps:
    - section: Make the broth and eggs
      minutes: 20
      text: >-
        Put {2 1/2 cup water}, {1 sheet kombu} and {2 dried-shiitake} in a deep skillet (a wide pot above 4
        servings). Cover and bring to a bare simmer, then keep it over low heat for 12 minutes, until pale
        gold. Lift out the kombu and mushrooms.
    - minutes: 18
      text: >-
        Meanwhile, lower {2 egg} into a saucepan of boiling water and boil 10 minutes, until hard. Chill in
        cold water and peel.
    - section: Prepare the rice cakes and sauce
      minutes: 10
      text: >-
        While the eggs cook, soak {12 oz korean-rice-cakes} in warm water for 10 minutes, pulling them apart,
        then drain. Cut {4 oz korean-fish-cakes} into triangles, {3 oz green-cabbage} into squares and
        {2 scallion} into 2-inch lengths.
    - minutes: 3
      text: >-
        Grate {2 clove garlic} and mix it with {3 tbsp gochujang}, {2 tsp gochugaru}, {1 1/2 tbsp sugar} and
        {1 tbsp soy-sauce}. Whisk it into the broth.
    - section: Simmer and serve
      minutes: 10
      text: >-
        Bring to a boil and add the rice cakes and cabbage. Simmer, uncovered, over medium heat for 7 minutes,
        scraping the bottom often, until the rice cakes swell.
    - minutes: 7
      text: >-
        Add the fish cakes, scallions and eggs. Simmer 5–7 minutes more, stirring, until the sauce is thick
        and glossy and the rice cakes are soft right through. Add a splash of water if the pan dries first.
    - only: [cheese]
      minutes: 3
      text: >-
        Scatter {3 oz mozzarella|shredded mozzarella} on top. Cover and cook over low heat for 2 minutes, until melted.
    - minutes: 2
      text: >-
        Top with {1 tsp sesame-oil} and {1 tsp sesame-seeds} and eat hot. The rice cakes are very chewy, so
        cut them small for children.
