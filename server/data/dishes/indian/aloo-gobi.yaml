title: Aloo Gobi
aliases: [Aloo Gobhi, Alu Gobi, Alu Gobhi, Potato Cauliflower Curry]
impliedWords: [Punjabi, masala, masaledar, dry, curry, spicy, basmati]
dishCategory: vegetable-curry
servings: 2

easy:
  totalMinutes: 32
  activeMinutes: 20
  steps:
    - minutes: 6
      text: >-
        Cut {12 oz cauliflower} into 1-inch florets. Drain and rinse {15 oz canned-potatoes}, cut them to the
        same size and pat them dry.
    - minutes: 9
      text: >-
        Above 4 servings, divide all the ingredients among several pans. Heat {2 1/2 tbsp vegetable-oil} in a
        large nonstick skillet over medium-high heat. Cook the cauliflower and potatoes 7–8 minutes, turning
        only a few times, until browned in patches.
    - minutes: 13
      text: >-
        Lower the heat and stir in {1 tbsp ginger-garlic-paste}, {1 tsp garam-masala}, {1/4 tsp turmeric} and
        {1/4 tsp salt}, then {3/4 cup curry-simmer-sauce} and {3 tbsp water}. Cover and cook over medium-low
        heat for 8–10 minutes, until the cauliflower is tender. Uncover and stir 2 minutes, until the sauce
        clings.
    - minutes: 4
      text: >-
        Microwave {2 cup microwave-basmati-rice|ready-cooked basmati rice} for 90 seconds per pouch, until
        steaming. Squeeze {1/4 lemon} over the vegetables, top with {2 tbsp cilantro|chopped cilantro} and
        serve with the rice.

scratch:
  totalMinutes: 55
  activeMinutes: 40
  steps:
    - section: Brown the vegetables
      minutes: 11
      text: >-
        Cut {12 oz cauliflower} into 1½-inch florets. Peel {10 oz yukon-gold-potato}, cut into ¾-inch cubes
        and pat dry. Finely chop {1/2 onion}, {2 roma-tomato}, {3 clove garlic}, {1/2 oz ginger} and
        {1/2 serrano}.
    - minutes: 10
      text: >-
        Above 4 servings, divide all the ingredients among several pans. Heat {2 tbsp vegetable-oil} in a
        large nonstick skillet over medium-high heat. Cook the potatoes 3 minutes, then add the cauliflower
        and cook 5–6 minutes, turning, until both are spotted brown but still firm. Move to a plate.
    - section: Make the masala
      minutes: 7
      text: >-
        Add {1 tbsp vegetable-oil} and {1 tsp cumin-seeds} and sizzle over medium heat for 20 seconds. Add the
        onion and cook 5 minutes, until golden. Stir in the garlic, ginger and serrano for 1 minute.
    - minutes: 5
      text: >-
        Add the tomatoes, {2 tsp ground-coriander}, {1 tsp kashmiri-chili-powder}, {1/2 tsp turmeric} and
        {3/4 tsp salt}. Cook over medium heat for 4–5 minutes, mashing, until thick.
    - section: Steam and serve
      minutes: 16
      text: >-
        Fold in the vegetables and {3 tbsp water}. Cover and cook over low heat for 12–15 minutes, stirring
        gently twice, until a knife slips through the potatoes. The dish should be nearly dry; add a spoonful
        of water only if it sticks.
    - minutes: 20
      text: >-
        As soon as the lid is on, rinse {3/4 cup basmati-rice} and bring it to a boil in a saucepan with
        {1 1/4 cup water}. Cover and cook over low heat for 15 minutes, until the water is absorbed.
    - minutes: 2
      text: >-
        Fold {3/4 tsp garam-masala}, {1/2 tsp amchur} and {2 tbsp cilantro|chopped cilantro} into the
        vegetables and serve with the rice.
