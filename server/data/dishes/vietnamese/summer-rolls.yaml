title: Summer Rolls
aliases: [Fresh Spring Rolls, Goi Cuon, Rice Paper Rolls, Vietnamese Salad Rolls]
impliedWords: [peanut sauce, rice paper, spring rolls, goi cuon]
dishCategory: summer-rolls
servings: 2

variants:
  shrimp:
    title: Shrimp Summer Rolls
    fragments:
      protein: shrimp
      easyProtein: Pull any tails off {6 oz cooked-shrimp} and halve them lengthwise.
      proteinMinutes: 10
      cookProtein: >-
        Simmer {6 oz shrimp} in a saucepan of water for 2–3 minutes, until pink and opaque. Chill them in cold
        water, then peel, halve lengthwise and devein.
  pork:
    title: Shrimp and Pork Summer Rolls
    keywords: [pork, shrimp and pork]
    aliases: [Shrimp and Pork Spring Rolls Goi Cuon]
    scratch: { totalMinutes: 65, activeMinutes: 45 }
    fragments:
      protein: shrimp and meat
      easyProtein: >-
        Pull any tails off {4 oz cooked-shrimp} and halve them lengthwise. Cut {3 oz deli-ham} into wide strips.
      proteinMinutes: 28
      cookProtein: >-
        Simmer {4 oz pork-loin}, in pieces 1 inch thick, in a saucepan of water for 12–15 minutes, until 145°F
        inside. Add {4 oz shrimp} and simmer 2–3 minutes more, until opaque. Chill both in cold water. Slice
        the pork very thinly, and peel, halve and devein the shrimp.
  tofu:
    title: Tofu Summer Rolls
    dishCategory: tofu-summer-rolls
    keywords: [tofu, vegetable, chay]
    fragments:
      protein: tofu
      easyProtein: Cut {6 oz baked-tofu} into thin strips.
      proteinMinutes: 12
      cookProtein: >-
        Press {8 oz extra-firm-tofu} dry and cut it into finger-size strips. Fry in {1 tbsp vegetable-oil} in
        a nonstick skillet over medium-high heat for 6–8 minutes, turning, until golden. Off the heat, toss
        with {2 tsp soy-sauce} and let cool.

easy:
  totalMinutes: 25
  activeMinutes: 22
  steps:
    - minutes: 8
      text: >-
        Cover {2 oz rice-vermicelli} with boiling water and soak 4–6 minutes, until tender. Rinse cold and shake very dry.
    - minutes: 4
      text: >-
        <easyProtein> Set out {1 cup bagged-shredded-lettuce}, {1/2 cup matchstick-carrots},
        {1/4 cup mint|mint leaves} and {6 rice-paper}.
    - minutes: 13
      text: >-
        Dip one wrapper in warm water for 3 seconds and lay it on a damp board; it softens as you work. Pile a
        share of the lettuce, noodles, carrots and mint on the near third, with a row of <protein> just
        beyond. Fold the near edge over, tuck in the sides and roll tightly. Repeat, and serve with
        {1/3 cup peanut-sauce}.

scratch:
  totalMinutes: 47
  activeMinutes: 42
  steps:
    - section: Prepare the fillings
      minutes: <proteinMinutes>
      text: <cookProtein>
    - minutes: 8
      text: >-
        Boil {2 oz rice-vermicelli} in a pot of water for 2–4 minutes, until tender. Rinse cold and spread on a towel to dry.
    - minutes: 5
      text: >-
        Tear the stiff ribs out of {6 leaf butter-lettuce}, since they would pierce the wrappers. Cut
        {1 persian-cucumber} into matchsticks, and rinse and dry {1/4 cup mint|mint leaves} and
        {6 sprig cilantro}.
    - section: Make the peanut sauce
      minutes: 6
      text: >-
        Mince {1 clove garlic} and cook it in {1 tsp vegetable-oil} in a small saucepan over medium heat for
        30 seconds. Whisk in {3 tbsp hoisin-sauce}, {2 tbsp peanut-butter}, {1/4 cup water} and
        {1 tsp rice-vinegar} and simmer 1 minute, until smooth. Pour into a dish and top with
        {1 tbsp peanuts}, chopped.
    - section: Roll
      minutes: 4
      text: >-
        Set out {6 rice-paper} and a wide dish of warm water. Dip one wrapper for 3 seconds and lay it, still
        stiff, on a damp board. Put a lettuce leaf on the near third and top it with a share of the noodles,
        cucumber and herbs. Lay a row of <protein> just beyond.
    - minutes: 12
      text: >-
        Fold the near edge over the lettuce and pull it snug. Fold in the sides and roll on over the
        <protein>. Repeat with the rest, keeping the rolls apart so they do not stick, and serve with the
        sauce.
