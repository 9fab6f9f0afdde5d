title: Baked Ziti
aliases: [Ziti al Forno]
impliedWords: [pasta, cheese, ricotta, mozzarella, marinara]
dishCategory: penne
servings: 4

variants:
  cheese:
    title: Baked Ziti
    keywords: []
    fragments:
      easyMeat: ''
      cookMeat: ''
      addMeat: ''
  sausage:
    title: Baked Ziti with Sausage
    keywords: [sausage, meat, meat sauce]
    scratch: { totalMinutes: 80, activeMinutes: 35 }
    fragments:
      easyMeat: Stir in {8 oz sausage-crumbles}.
      cookMeat: >-
        Cook {12 oz italian-sausage}, without casings, in a large saucepan over medium-high heat for 7–8
        minutes, breaking it up, until browned and 160°F. Lift it onto a plate, pour off the fat and keep the
        pan for the sauce.
      addMeat: Stir in the sausage.

easy:
  totalMinutes: 45
  activeMinutes: 12
  steps:
    - minutes: 20
      text: >-
        Heat the oven to 425°F. Bring a large pot of water to a boil with {1 tbsp salt}. Boil {12 oz ziti} for
        8–9 minutes, until tender outside but firm in the center. Drain and return it to the pot.
    - minutes: 4
      text: >-
        Add {2 1/2 cup marinara-sauce}, {1/3 cup water} and {1 tsp italian-seasoning}. <easyMeat> Fold in
        {1 cup ricotta}, leaving streaks. Spread about 2 inches deep in a baking dish and cover with
        {8 oz mozzarella} and {1/4 cup parmesan|grated Parmesan}.
    - minutes: 21
      text: >-
        Bake at 425°F for 15–18 minutes, until bubbling and spotted brown. Cool a few minutes before serving.

scratch:
  totalMinutes: 70
  activeMinutes: 28
  steps:
    - section: Make the sauce
      minutes: 9
      text: <cookMeat>
    - minutes: 9
      text: >-
        Finely chop {1 onion} and {4 clove garlic}. Cook them in {2 tbsp olive-oil} in a large saucepan over
        medium heat for 5–6 minutes, until soft.
    - minutes: 22
      text: >-
        Add {3 1/4 cup crushed-tomatoes}, {1/2 cup water}, {1 tsp dried-oregano}, {1/4 tsp red-pepper-flakes}
        and {3/4 tsp salt}. <addMeat> Simmer over low heat for 20 minutes, until slightly thickened. Tear in
        {1/4 cup basil|basil leaves}.
    - section: Prepare the pasta and cheese
      minutes: 20
      text: >-
        Meanwhile, heat the oven to 400°F and bring a large pot of water to a boil with {1 tbsp salt}. Boil
        {12 oz ziti} for 7–8 minutes, until tender outside but firm in the center. Drain and return it to the
        pot.
    - minutes: 3
      text: Mix {1 1/4 cup ricotta}, {1/2 cup parmesan|grated Parmesan} and {1/4 tsp black-pepper}.
    - section: Layer and bake
      minutes: 6
      text: >-
        Toss the ziti with two-thirds of the sauce. Spread half of it about 1 inch deep in a baking dish and
        dot with the ricotta and {3 oz mozzarella}. Add the remaining ziti and sauce and cover with
        {5 oz mozzarella}.
    - minutes: 30
      text: >-
        Bake at 400°F for 20–25 minutes, until bubbling and spotted brown. Rest it 5 minutes before serving.
