title: Bulgogi
aliases: [Bul Go Gi, Bulgoki, Bool Go Gi]
impliedWords: [barbecue, grilled, marinated, rice, bowl, deopbap, dupbap]
dishCategory: stir-fry
servings: 2

fragments:
  easySauce: '{1/3 cup bulgogi-sauce}'
  seasoning: '{3 tbsp soy-sauce}, {1 1/2 tbsp brown-sugar}'

variants:
  beef:
    title: Beef Bulgogi
    keywords: [beef, ribeye, steak]
    aliases: [Korean BBQ Beef]
    fragments:
      protein: beef
      easyProtein: Pull {12 oz shaved-beef} apart into a bowl.
      prepareProtein: >-
        Freeze {12 oz ribeye-steak} for 25 minutes, until firm, then slice it across the grain ⅛ inch thick.
      prepareMinutes: 30
      doneness: 3–4 minutes, until caramelized at the edges and at least 145°F
  chicken:
    title: Chicken Bulgogi
    dishCategory: rice-bowl
    keywords: [chicken, dak]
    aliases: [Korean BBQ Chicken]
    scratch: { totalMinutes: 60, activeMinutes: 30 }
    fragments:
      protein: chicken
      easyProtein: Cut {12 oz chicken-thighs} into bite-size strips and put them in a bowl.
      prepareProtein: Trim {12 oz chicken-thighs} and cut them into flat, bite-size pieces.
      prepareMinutes: 5
      doneness: 6–7 minutes, until charred in spots and 165°F inside
  pork:
    title: Spicy Pork Bulgogi
    keywords: [pork, dwaeji, daeji]
    aliases: [Jeyuk Bokkeum, Korean Spicy Pork]
    fragments:
      protein: pork
      easySauce: '{1/4 cup bulgogi-sauce}, {1 1/2 tbsp gochujang}'
      seasoning: '{2 tbsp gochujang}, {1 tbsp gochugaru}, {1 1/2 tbsp soy-sauce}, {1 tbsp brown-sugar}'
      easyProtein: Slice {12 oz pork-tenderloin} as thinly as you can and put it in a bowl.
      prepareProtein: >-
        Freeze {12 oz pork-shoulder} for 25 minutes, until firm, then cut it into bite-size slices ⅛ inch thick.
      prepareMinutes: 30
      doneness: 5–6 minutes, until sticky, lightly charred and at least 145°F

easy:
  totalMinutes: 28
  activeMinutes: 18
  steps:
    - minutes: 16
      text: >-
        Thinly slice {1/2 onion} and {2 scallion}. <easyProtein> Mix in <easySauce> and the onion, and leave 10 minutes.
    - minutes: 9
      text: >-
        Heat {1 tbsp vegetable-oil} in a large skillet over medium-high heat. Lift the <protein> and onion out
        of the marinade and cook one layer at a time, stirring only now and then, for <doneness>.
    - minutes: 3
      text: >-
        Heat {2 cup microwave-sticky-rice} for about 90 seconds per tray, until steaming. Top with the
        <protein>, the scallions and {1 tsp sesame-seeds}, and serve with {1/2 cup kimchi}.

scratch:
  totalMinutes: 85
  activeMinutes: 35
  steps:
    - section: Slice and marinate
      minutes: <prepareMinutes>
      text: <prepareProtein> Wash your hands, the knife and the board.
    - minutes: 7
      text: >-
        For the marinade, peel {1/4 asian-pear} and finely grate it into a large bowl with {3 clove garlic}
        and {1 tsp ginger}. Stir in <seasoning>, {1 tbsp mirin}, {1 tbsp sesame-oil} and
        {1/4 tsp black-pepper}.
    - minutes: 33
      text: >-
        Thinly slice {1/2 onion} and {3 scallion}. Add the onion, half the scallions and the <protein> to the
        bowl, massage in the marinade and refrigerate 30 minutes.
    - section: Cook the rice
      minutes: 30
      text: >-
        Meanwhile, rinse {1 cup sushi-rice} and bring it to a boil in a saucepan with {1 1/4 cup water}. Cover
        and cook over low heat for 15 minutes, until the water is absorbed. Rest it 10 minutes with the lid
        on.
    - section: Sear and serve
      minutes: 10
      text: >-
        Heat {1 tbsp vegetable-oil} in a large, heavy skillet over medium-high heat until it shimmers. Lift
        the <protein> and onion out of the marinade and sear one loose layer at a time, turning once or twice,
        for <doneness>. A crowded pan stews the meat.
    - minutes: 2
      text: >-
        Scatter with the remaining scallions and {1 tsp sesame-seeds}. Serve with the rice, {1/2 cup kimchi}
        and {6 leaf leaf-lettuce} for wrapping.
