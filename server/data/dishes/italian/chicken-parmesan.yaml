title: Chicken Parmesan
impliedWords: [breaded, crispy, baked, mozzarella, marinara, spaghetti, pasta]
dishCategory: parmesan-cutlet
servings: 2

variants:
  chicken:
    title: Chicken Parmesan
    impliedWords: [breast, cutlet]
    fragments:
      cutlets: chicken
      easyBake: >-
        Bake {12 oz frozen-chicken-fillet|frozen breaded chicken fillets} on a sheet pan for 20 minutes,
        turning once, until crisp and 165°F inside.
      prepareMinutes: '5'
      prepare: >-
        Slice {12 oz chicken-breast} horizontally into cutlets and pound them between sheets of plastic to
        just under ½ inch thick. Sprinkle with {1/2 tsp salt}.
      egg: '{1 egg}'
      crumbs: '{1 cup panko}'
      fryMinutes: '11'
      doneness: deep golden and 165°F inside
  eggplant:
    title: Eggplant Parmesan
    aliases: [Melanzane alla Parmigiana]
    # A keyword would also select this variant for Chicken and Eggplant Parmesan.
    keywords: []
    scratch: { totalMinutes: 75, activeMinutes: 50 }
    fragments:
      cutlets: eggplant
      easyBake: >-
        Bake {10 oz frozen-breaded-eggplant} on a sheet pan for 16–18 minutes, turning once, until crisp and
        hot in the center.
      prepareMinutes: '25'
      prepare: >-
        Cut {12 oz eggplant} into ½-inch rounds and sprinkle with {1/2 tsp salt}. Leave them on paper towels
        for 20 minutes, then press them dry.
      egg: '{2 egg}'
      crumbs: '{1 1/2 cup panko}'
      fryMinutes: '16'
      doneness: deep golden and a fork slides through easily

easy:
  totalMinutes: 38
  activeMinutes: 12
  steps:
    - minutes: 30
      text: Heat the oven to 425°F. <easyBake>
    - minutes: 20
      text: >-
        Meanwhile, bring a large pot of water to a boil with {2 tsp salt}. Boil {6 oz spaghetti} for 9–10
        minutes, until tender with a slight bite. Drain and return it to the pot.
    - minutes: 6
      text: >-
        Top the <cutlets> with {1/2 cup marinara-sauce} and {3 oz mozzarella}. Bake at 425°F for 5 minutes
        more, until the cheese bubbles.
    - minutes: 3
      text: >-
        Toss the spaghetti with {1 cup marinara-sauce} over low heat for 2 minutes, until hot. Serve it beside
        the <cutlets> and sprinkle both with {1/4 cup parmesan|grated Parmesan}.

scratch:
  totalMinutes: 55
  activeMinutes: 45
  steps:
    - section: Make the sauce
      minutes: 24
      text: >-
        Cook {3 clove garlic}, minced, in {2 tbsp olive-oil} in a saucepan over medium heat for 1 minute. Add
        {2 cup crushed-tomatoes}, {1/2 tsp dried-oregano} and {1/4 tsp salt}. Partly cover and simmer over low
        heat for 20 minutes, until thick, while you do the next steps.
    - section: Bread the <cutlets>
      minutes: <prepareMinutes>
      text: <prepare>
    - minutes: 8
      text: >-
        Put {1/4 cup flour} on a plate and beat <egg> in a shallow bowl. On another plate, mix <crumbs>,
        {1/4 cup parmesan|grated Parmesan} and {1 tsp italian-seasoning}. Coat the <cutlets> in flour, then
        egg, then crumbs, pressing them on.
    - section: Fry, melt and serve
      minutes: <fryMinutes>
      text: >-
        Put a large pot of water on to boil with {2 tsp salt}. Pour oil ¼ inch deep into a large, deep skillet
        (the list counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high
        heat to 350°F, when a crumb sizzles at once. Fry the <cutlets>, in batches if needed, for 3–4 minutes
        per side, until <doneness>. Drain on a rack set in a sheet pan.
    - minutes: 11
      text: >-
        Boil {6 oz spaghetti} for 9–10 minutes, until tender with a slight bite. Drain it and toss it in the
        pot with two-thirds of the sauce.
    - minutes: 6
      text: >-
        Spoon the remaining sauce down the middle of the <cutlets>, leaving the edges bare so that they stay
        crisp. Top with {3 oz mozzarella}. Broil 6 inches from the heat for 2–3 minutes, until spotted brown.
    - minutes: 1
      text: >-
        Serve with the spaghetti, sprinkled with {2 tbsp parmesan|grated Parmesan} and
        {2 tbsp basil|basil leaves}, torn.
