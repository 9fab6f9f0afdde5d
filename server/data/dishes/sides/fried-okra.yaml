title: Fried Okra
impliedWords: [Southern, crispy, breaded, cornmeal]
dishCategory: fried-bites
servings: 2

easy:
  totalMinutes: 16
  activeMinutes: 16
  steps:
    - minutes: 3
      text: >-
        Shake any frost off {12 oz frozen-breaded-okra}, but do not thaw it. Pour oil ⅛ inch deep into a large nonstick skillet (the list counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat until it shimmers.
    - minutes: 12
      text: >-
        Add the okra in one layer, in batches if needed. Fry over medium-high heat for 4 minutes without stirring, so that the coating sets. Turn gently and fry 5–7 minutes more, until golden all over.
    - minutes: 1
      text: Drain on paper towels and sprinkle with {1/2 tsp cajun-seasoning}.

scratch:
  totalMinutes: 38
  activeMinutes: 30
  steps:
    - section: Bread the okra
      minutes: 15
      text: >-
        Trim {10 oz okra} and cut it into ½-inch rounds. Stir with {1/3 cup buttermilk} and {1/4 tsp salt} and leave 10 minutes, until sticky.
    - minutes: 5
      text: >-
        Mix {1/2 cup cornmeal}, {1/4 cup flour}, {1/4 tsp garlic-powder}, {1/8 tsp cayenne} and {1/4 tsp salt} in a large bowl. Toss in the okra a handful at a time, then shake off the loose coating in a colander.
    - section: Fry the okra
      minutes: 7
      text: >-
        Pour oil 1 inch deep into a heavy pot with tall sides (the list counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 365°F on a thermometer.
    - minutes: 11
      text: >-
        Fry the okra in uncrowded batches at 350–365°F for 4–5 minutes, stirring once, until golden brown and crunchy. Drain on paper towels and sprinkle with {1/8 tsp salt}.
