title: Veggie Burger
aliases: [Garden Burger, Veggie Cheeseburger]
impliedWords: [patty, cheese, lettuce, tomato, grilled]
dishCategory: veggie-burger
servings: 2

variants:
  classic:
    title: Veggie Burger
    fragments: { patties: '{2 frozen-veggie-burger}' }
  black-bean:
    title: Black Bean Burger
    keywords: [black bean]
    impliedWords: [chipotle]
    fragments: { patties: '{2 frozen-veggie-burger|frozen black bean patty}' }

easy:
  totalMinutes: 15
  activeMinutes: 15
  steps:
    - minutes: 3
      text: >-
        Spread {2 tsp butter} on the cut sides of {2 hamburger-bun}. Toast cut side down in a large nonstick skillet over medium heat for 1–2 minutes, until golden. Set aside.
    - minutes: 10
      text: >-
        Add {2 tsp vegetable-oil} and <patties> to the skillet, in batches if needed. Cook over medium heat for 4–5 minutes per side, until crusty and 165°F in the center. Top with {2 slice cheddar} and cover for the last minute.
    - minutes: 3
      text: >-
        Meanwhile, slice {1/2 avocado} and {1/2 tomato}, and wash and dry {2 leaf leaf-lettuce|lettuce}.
    - minutes: 2
      text: >-
        Spread {2 tbsp chipotle-mayo} over the toasted sides. Fill each bun with lettuce, tomato, a patty and avocado.

scratch:
  totalMinutes: 55
  activeMinutes: 35
  steps:
    - section: Make the black bean patties
      minutes: 20
      text: >-
        Heat the oven to 350°F. Rinse and drain {15 oz black-beans}, pat them dry and spread them on a sheet pan. Bake 12–15 minutes, until the skins split. Drying them keeps the burger firm.
    - minutes: 10
      text: >-
        Meanwhile, finely chop {1/4 onion}, {3 oz cremini-mushrooms} and {2 clove garlic}. Cook them in {2 tsp vegetable-oil} in a large nonstick skillet over medium-high heat for 5–6 minutes, until browned and dry. Scrape into a bowl and wipe out the skillet.
    - minutes: 7
      text: >-
        Add the beans to the bowl and mash until about a third are still whole. Cool 5 minutes. Mix in {1/2 cup panko}, {1 egg}, {2 tsp soy-sauce}, {1/2 tsp ground-cumin}, {1/2 tsp smoked-paprika} and {1/8 tsp salt}. If it is too wet to hold a shape, add a little more panko.
    - minutes: 13
      text: >-
        Pack the mixture firmly into {2 ~patty}, ¾ inch thick. Refrigerate 10 minutes, until firm enough to lift.
    - section: Make the sauce and toppings
      minutes: 4
      text: >-
        Stir together {2 tbsp mayonnaise}, {2 tsp ketchup} and {1/4 tsp chipotle-powder}. Slice {1/2 tomato}, and wash and dry {2 leaf leaf-lettuce|lettuce}.
    - minutes: 3
      text: >-
        Spread {2 tsp butter} on the cut sides of {2 hamburger-bun}. Toast cut side down in the skillet over medium heat for 1–2 minutes, until golden. Set aside.
    - section: Cook and build the burgers
      minutes: 12
      text: >-
        Heat {1 tbsp vegetable-oil} in the skillet over medium heat. Cook the patties, in batches if needed, for 5 minutes per side, turning gently, until crusty and 160°F in the center. Top with {2 slice cheddar} and cover for 1 minute to melt it.
    - minutes: 2
      text: >-
        Spread the sauce over the toasted sides and fill each bun with lettuce, tomato and a patty.
