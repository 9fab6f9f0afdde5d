defaults: { category: sauce }
ingredients:
  jerk-paste:
    name: jarred jerk paste
    aliases: [Jamaican jerk paste]
    replaces: blending the jerk marinade
    grams: { cup: 260 }
    package: { size: 10 oz, price: 5.49, source: estimate, date: 2026-11 }
