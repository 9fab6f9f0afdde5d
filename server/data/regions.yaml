# Grocery price factors by ZIP code; national prices are 1. docs/prices.md gives the sources.
# An entry of `zips` is a three-digit prefix, a range of prefixes, or a five-digit exception to its prefix.
Alabama: { factor: 0.964, zips: ['350-352', '354-369'] }
Alaska: { factor: 1.3, zips: ['995-999'] }
American Samoa: { factor: 1.3, zips: ['96799'] }
Arizona: { factor: 0.954, zips: ['850-853', '855-857', '859-860', '863-865'] }
Arkansas: { factor: 0.936, zips: ['716-729'] }
California: { factor: 1.061, zips: ['900-908', '910-928', '930-961'] }
Colorado: { factor: 0.987, zips: ['800-816'] }
Connecticut: { factor: 0.973, zips: ['060-069'] }
Delaware: { factor: 0.962, zips: ['197-199'] }
District of Columbia: { factor: 1.065, zips: ['200', '202-205', '569'] }
Florida: { factor: 0.981, zips: ['320-339', '341-342', '344', '346-347', '349'] }
Georgia: { factor: 0.989, zips: ['300-319', '398-399'] }
Guam: { factor: 1.474, zips: ['969'] }
Hawaii: { factor: 1.3, zips: ['967-968'] }
Idaho: { factor: 0.963, zips: ['832-838'] }
Illinois: { factor: 1.038, zips: ['600-620', '622-629'] }
Indiana: { factor: 0.955, zips: ['460-479'] }
Iowa: { factor: 0.937, zips: ['500-516', '520-528'] }
Kansas: { factor: 0.94, zips: ['660-662', '664-679'] }
Kentucky: { factor: 0.96, zips: ['400-418', '420-427'] }
Louisiana: { factor: 0.937, zips: ['700-701', '703-708', '710-714'] }
Maine: { factor: 0.972, zips: ['039-049'] }
Maryland: { factor: 1.025, zips: ['206-212', '214-219', '20588'] }
Massachusetts: { factor: 0.988, zips: ['010-027', '055'] }
Michigan: { factor: 0.96, zips: ['480-499'] }
Minnesota: { factor: 1.005, zips: ['550-551', '553-567'] }
Mississippi: { factor: 0.962, zips: ['386-397'] }
Missouri: { factor: 0.963, zips: ['630-631', '633-641', '644-658', '72643'] }
Montana: { factor: 0.96, zips: ['590-599'] }
Nebraska: { factor: 0.941, zips: ['680-681', '683-693'] }
Nevada: { factor: 0.963, zips: ['889-891', '893-895', '897-898'] }
New Hampshire: { factor: 0.986, zips: ['030-038'] }
New Jersey: { factor: 1.071, zips: ['070-089'] }
New Mexico: { factor: 0.961, zips: ['870-871', '873-884'] }
New York: { factor: 1.073, zips: ['005', '100-149', '06390'] }
North Carolina: { factor: 0.966, zips: ['270-289'] }
North Dakota: { factor: 0.957, zips: ['580-588'] }
Northern Mariana Islands: { factor: 1.474, zips: ['96950', '96951', '96952'] }
Ohio: { factor: 0.937, zips: ['430-459'] }
Oklahoma: { factor: 0.938, zips: ['730-731', '734-741', '743-749'] }
Oregon: { factor: 1.053, zips: ['970-979'] }
Pennsylvania: { factor: 0.994, zips: ['150-196'] }
Puerto Rico: { factor: 1.1, zips: ['006-007', '009'] }
Rhode Island: { factor: 0.972, zips: ['028-029'] }
South Carolina: { factor: 0.963, zips: ['290-299'] }
South Dakota: { factor: 0.955, zips: ['570-577'] }
Tennessee: { factor: 0.962, zips: ['370-385'] }
Texas: { factor: 0.981, zips: ['733', '750-770', '772-799', '885', '73960'] }
U.S. Virgin Islands: { factor: 1.286, zips: ['008'] }
Utah: { factor: 0.964, zips: ['840-847'] }
Vermont: { factor: 0.973, zips: ['050-054', '056-059'] }
Virginia: { factor: 1.004, zips: ['201', '220-246', '20598'] }
Washington: { factor: 1.044, zips: ['980-986', '988-994'] }
West Virginia: { factor: 0.965, zips: ['247-268'] }
Wisconsin: { factor: 0.943, zips: ['530-532', '534-535', '537-549'] }
Wyoming: { factor: 0.954, zips: ['820-831', '83414'] }
