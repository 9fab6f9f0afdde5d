title: Pho
aliases: [Vietnamese Noodle Soup]
impliedWords: [rice noodles, soup, bowl]
dishCategory: pho
servings: 2

variants:
  beef:
    title: Beef Pho
    keywords: [beef, bo, tai, chin, steak, brisket, eye round]
    impliedWords: [sliced, rare, well done]
    fragments:
      easyProtein: >-
        Separate {8 oz shaved-beef} and drop it into the broth. Simmer 1 minute, until no longer pink and at
        least 145°F, and skim off any foam.
      protein: beef
      spices: '{2 star-anise}, {1 cinnamon-stick}, {3 whole-cloves} and {1 tsp coriander-seeds}'
  chicken:
    title: Chicken Pho
    keywords: [chicken, ga]
    impliedWords: [shredded]
    scratch: { totalMinutes: 130, activeMinutes: 40 }
    fragments:
      easyProtein: Shred {8 oz rotisserie-chicken} into the broth and simmer 2 minutes, until hot through.
      protein: chicken
      spices: '{2 tsp coriander-seeds}, {1 star-anise} and {2 whole-cloves}'

easy:
  totalMinutes: 22
  activeMinutes: 17
  steps:
    - minutes: 12
      text: >-
        Slice {1/2 onion} paper-thin. Put half the slices in a pot with {4 cup pho-broth}, {1 cup water} and
        {4 slice ginger}. Cover and simmer 8 minutes, until fragrant.
    - minutes: 12
      text: >-
        Meanwhile, bring another pot of water to a boil. Boil {6 oz rice-noodles} for 3–5 minutes, until just
        tender. Drain, rinse and divide among deep bowls.
    - minutes: 3
      text: Discard the ginger and add {2 tsp fish-sauce}. <easyProtein>
    - minutes: 4
      text: >-
        Rinse {4 oz bean-sprouts} and put them on the noodles with the remaining onion. Ladle the boiling
        broth and <protein> over them. Serve with {4 sprig thai-basil}, {1 lime} in wedges and
        {2 tbsp hoisin-sauce}.

scratch:
  totalMinutes: 255
  activeMinutes: 45
  steps:
    - section: Make the broth
      only: [beef]
      minutes: 18
      text: >-
        Cover {2 lb beef-bones} and {8 oz beef-brisket} with water in a large pot. Boil 5 minutes, until gray
        foam rises. Drain, rinse the bones and meat, and wash the pot; this keeps the broth clear.
    - minutes: 13
      text: >-
        Peel and halve {1 onion} and split {2 oz ginger} lengthwise. Broil them on a sheet pan, 4 inches from
        the heat, for 8–10 minutes, until blackened in patches.
    - minutes: 3
      text: Toast <spices> in a dry skillet over medium heat for 2 minutes, until fragrant.
    - only: [beef]
      minutes: 115
      text: >-
        Return the bones and brisket to the pot with the onion, ginger, spices, {3/4 tsp salt} and
        {9 cup water}, using a second pot if needed. Bring to a boil, skim and partly cover. Simmer over low
        heat for 100 minutes, until a chopstick slides into the brisket (about 195°F). Add water as needed to
        keep the meat covered.
    - only: [beef]
      minutes: 80
      text: >-
        Lift out the brisket, cover it and refrigerate. Simmer the bones 80 minutes more, until the broth
        tastes deeply beefy, adding water whenever they poke out.
    - only: [chicken]
      minutes: 42
      text: >-
        Put {1 1/2 lb chicken-leg-quarters} in a large pot with the onion, ginger, spices, {3/4 tsp salt} and
        {7 cup water}, or enough to cover, using a second pot if needed. Bring to a boil, skim and partly
        cover. Simmer over low heat for 30 minutes, until the chicken is at least 165°F at the bone.
    - only: [chicken]
      minutes: 48
      text: >-
        Lift out the chicken and cool it in cold water for 5 minutes. Pull off the meat and refrigerate it.
        Return the skin and bones to the pot and simmer 40 minutes, until the broth is golden and rich.
    - minutes: 6
      text: >-
        Strain the broth into a clean pot and skim off most of the fat. Add water if needed to make
        {5 cup ~of broth}. Season with {2 tbsp fish-sauce} and {2 tsp sugar}; it should taste slightly too
        salty on its own.
    - section: Prepare the bowls
      minutes: 12
      text: >-
        Boil {6 oz rice-noodles} in a separate pot of water for 3–5 minutes, until just tender. Drain, rinse
        and divide among deep bowls. Slice {2 scallion} and {1 jalapeno}, chop {1/4 cup cilantro} and cut
        {1 lime} into wedges.
    - only: [beef]
      minutes: 6
      text: >-
        Thinly slice the brisket across the grain and lay it on the noodles. Slice {4 oz round-steak}
        paper-thin. Bring the broth to a boil and swish the steak in it in a strainer for 20–30 seconds, until
        it changes color (145°F). Add it to the bowls.
    - only: [chicken]
      minutes: 4
      text: Tear the chicken into bite-size pieces and lay it on the noodles. Bring the broth back to a full boil.
    - minutes: 3
      text: >-
        Add {4 oz bean-sprouts}, ladle on the boiling broth and top with the scallions and cilantro. Serve
        with the jalapeño, lime, {4 sprig thai-basil}, {2 tbsp hoisin-sauce} and {1 tbsp sriracha}.
