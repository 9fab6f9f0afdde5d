defaults: { category: beef }
ingredients:
  ground-beef:
    aliases: [minced beef, hamburger meat, beef mince]
    safeTemperatureF: 160
    grams: { cup: 225 }
    package: { size: 1 lb, price: 6.79, source: bls, date: 2026-11 }
  ground-chuck:
    aliases: [ground beef chuck]
    safeTemperatureF: 160
    grams: { cup: 225 }
    package: { size: 1 lb, price: 6.73, source: bls, date: 2026-11 }
  lean-ground-beef:
    aliases: [ground sirloin]
    safeTemperatureF: 160
    grams: { cup: 225 }
    package: { size: 1 lb, price: 8.41, source: bls, date: 2026-11 }
  flank-steak:
    aliases: [beef flank, beef flank steak]
    safeTemperatureF: 145
    grams: { each: 680 }
    package: { size: 1.25 lb, price: 15.6, source: estimate, date: 2026-11 }
  skirt-steak:
    aliases: [flap steak, beef skirt steak, flap meat]
    safeTemperatureF: 145
    grams: { each: 454 }
    package: { size: 1 lb, price: 12.99, source: estimate, date: 2026-11 }
  sirloin-steak:
    aliases:
      [sirloin, top sirloin, top sirloin steak, beef sirloin, beef sirloin steak, steak, beef steak, beef]
    safeTemperatureF: 145
    grams: { each: 340 }
    package: { size: 12 oz, price: 10.65, source: bls, date: 2026-11 }
  ribeye-steak:
    aliases: [ribeye, beef ribeye]
    safeTemperatureF: 145
    grams: { each: 340 }
    package: { size: 12 oz, price: 13.99, source: estimate, date: 2026-11 }
  strip-steak:
    aliases: [New York strip, New York strip steak]
    safeTemperatureF: 145
    grams: { each: 340 }
    package: { size: 12 oz, price: 12.49, source: estimate, date: 2026-11 }
  beef-tenderloin:
    aliases: [filet mignon]
    safeTemperatureF: 145
    grams: { each: 200 }
    package: { size: 8 oz, price: 13.99, source: estimate, date: 2026-11 }
  round-steak:
    aliases: [eye of round, top round, top round steak, eye of round steak, beef eye of round]
    safeTemperatureF: 145
    grams: { each: 340 }
    package: { size: 1 lb, price: 9.88, source: bls, date: 2026-11 }
  shaved-beef:
    aliases: [shaved steak, shaved beef steak]
    safeTemperatureF: 145
    grams: { cup: 200 }
    package: { size: 14 oz, price: 8.49, source: estimate, date: 2026-11 }
  chuck-roast:
    name: beef chuck roast
    aliases: [beef chuck, chuck]
    safeTemperatureF: 145
    package: { size: 2 lb, price: 18.49, source: bls, date: 2026-11 }
  beef-stew-meat:
    aliases: [stew meat, stew beef, stewing beef]
    safeTemperatureF: 145
    grams: { cup: 225 }
    package: { size: 1 lb, price: 8.7, source: bls, date: 2026-11 }
  beef-brisket:
    aliases: [brisket]
    safeTemperatureF: 145
    package: { size: 3 lb, price: 25.5, source: estimate, date: 2026-11 }
  beef-short-ribs:
    aliases: [short ribs, bone-in short ribs, bone-in beef short ribs]
    safeTemperatureF: 145
    grams: { each: 170 }
    package: { size: 1.5 lb, price: 15.75, source: estimate, date: 2026-11 }
  beef-shank:
    aliases: [bone-in beef shank]
    safeTemperatureF: 145
    grams: { each: 340 }
    package: { size: 1.5 lb, price: 9.4, source: estimate, date: 2026-11 }
  beef-bones:
    aliases: [beef marrow bones, marrow bones, beef soup bones]
    safeTemperatureF: 145
    grams: { each: 200 }
    package: { size: 2 lb, price: 7.5, source: estimate, date: 2026-11 }
  oxtail:
    safeTemperatureF: 145
    grams: { each: 120 }
    package: { size: 2 lb, price: 21, source: estimate, date: 2026-11 }
