title: Mac and Cheese
impliedWords: [creamy, cheesy, cheddar, bowl]
dishCategory: mac-and-cheese
servings: 4

fragments:
  pastaCue: 7–8 minutes, until just tender
  finish: Let it stand 2 minutes to thicken, then serve.
  easyFinish: <finish>

variants:
  stovetop:
    title: Mac and Cheese
  baked:
    title: Baked Mac and Cheese
    impliedWords: [oven, Southern]
    easy: { totalMinutes: 26, activeMinutes: 22 }
    scratch: { totalMinutes: 65, activeMinutes: 32 }
    fragments:
      pastaCue: 5–6 minutes, until still firm in the middle
      finish: Scrape it into a baking dish that holds it about 2 inches deep.
      easyFinish: Scrape it into a shallow metal pan or another broiler-safe dish.
  bacon:
    title: Bacon Mac and Cheese
    scratch: { totalMinutes: 42, activeMinutes: 38 }
    fragments:
      finish: Fold in half of the bacon and scatter the rest on top.
      easyFinish: Fold in {1/2 cup bacon-bits} and serve.

easy:
  totalMinutes: 20
  activeMinutes: 16
  steps:
    - minutes: 13
      text: >-
        Put {12 oz elbow-macaroni}, {3 cup water} and {1/4 tsp salt} in a saucepan narrow enough for the water to cover the pasta. Bring to a boil, then simmer over medium heat for 7–8 minutes, stirring often, until just tender with a little starchy water left. Add a splash more if it dries out early.
    - minutes: 4
      text: >-
        Cube {8 oz velveeta} and add it with {1 cup milk} and {1 tsp yellow-mustard}. Stir over low heat for 2–3 minutes, until smooth.
    - minutes: 3
      text: >-
        Off the heat, stir in {1 cup cheddar|shredded sharp cheddar} and {1/4 tsp black-pepper} until melted. <easyFinish>
    - only: [baked]
      minutes: 6
      text: >-
        Top with {1/2 cup cheddar|shredded sharp cheddar} and {1 cup croutons}, crushed. Broil 8 inches from the heat for 2–3 minutes, watching closely, until browned and bubbling.

scratch:
  totalMinutes: 32
  activeMinutes: 28
  steps:
    - section: Cook the bacon
      only: [bacon]
      minutes: 10
      text: >-
        Chop {6 slice bacon} and cook it in a skillet over medium heat for 7–9 minutes, until crisp. Drain on paper towels.
    - section: Make the topping
      only: [baked]
      minutes: 3
      text: >-
        Heat the oven to 375°F. Toss {1/2 cup panko} with {1 tbsp butter|melted butter}, {1/2 cup cheddar|shredded sharp cheddar} and {1/4 tsp paprika}.
    - section: Cook the macaroni
      minutes: 17
      text: >-
        Bring a large pot of water to a boil with {2 tsp salt}. Add {12 oz elbow-macaroni} and boil <pastaCue>. Drain.
    - section: Make the cheese sauce
      minutes: 5
      text: >-
        While the water heats, grate {8 oz cheddar|sharp cheddar} and tear up {4 oz american-cheese}, which keeps the sauce smooth.
    - minutes: 3
      text: >-
        Melt {3 tbsp butter} in the empty pot over medium heat. Whisk in {3 tbsp flour}, {1 tsp mustard-powder} and {1/8 tsp cayenne}. Cook 1 minute, until foamy but not browned.
    - minutes: 8
      text: >-
        Whisk in {3 cup milk}, a splash at a time at first. Bring to a simmer over medium heat and cook 3–4 minutes, whisking, until it coats a spoon.
    - minutes: 4
      text: >-
        Off the heat, stir in the cheese a handful at a time; boiling would turn it grainy. Stir in {1/2 tsp salt}, {1/4 tsp black-pepper} and the macaroni. <finish>
    - section: Bake
      only: [baked]
      minutes: 30
      text: >-
        Scatter on the topping. Bake at 375°F for 20–25 minutes, until golden and bubbling at the edges. Rest 5 minutes before serving.
