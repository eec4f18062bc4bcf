/** The vocabulary of subjects that the advisor does not cover. */
export const UNRELATED_SUBJECTS: Readonly<Record<string, string>> = {
  cooking: `
    cook bake recipe dinner lunch breakfast meal food eat chicken beef steak fish salmon rice pasta
    soup bread cake cookies pizza egg cheese milk fruit berries banana vegetable potato sauce oven grill
    boil fry roast turkey meat leftover fridge freezer freeze defrost unfreeze wine beer coffee taste`,
  health: `
    symptom pain ache hurt sore throat fever cough flu cold headache rash knee back chest stomach blood
    pressure medicine medication dose pill ibuprofen tylenol vitamin vaccine covid diet weight calories
    pounds exercise workout gym muscle sleep insomnia anxiety pregnant diagnose treat cure disease skin`,
  home: `
    faucet sink toilet pipe drain roof paint wall floor carpet stain clean laundry dishwasher furnace
    thermostat garden plant tomato lawn grass weeds mold furniture kitchen bedroom garage door window
    fence deadbolt install unclog decorate winter mice ants`,
  cars: `
    car engine tire flat oil brake transmission mileage mechanic truck suv sedan toyota honda ford tesla
    drive driving jump battery change lease bike bicycle noise reliable`,
  investing: `
    should invest stock stocks market shares etf index fund bond dividend portfolio 401k ira roth retire
    retirement pension annuity price prediction bought sell rise worth inflation economy bitcoin crypto
    gold rich best good year`,
  personalFinance: `
    best budget save saving interest rate apr mortgage refinance afford rewards points cashback raise
    improve build boost credit score card loan debt paid off faster consolidate yield salary negotiate
    tip percent money earn make insurance cheapest house`,
  taxesAndBenefits: `
    tax taxes deduct deduction bracket file due deadline owe social security benefits age start claim
    collect taking retire medicare enroll plan cover`,
  travel: `
    travel trip vacation flight fly airline hotel cheap cheapest book visit itinerary pack beach cruise
    paris italy japan europe london york florida tourist directions nearest near restaurant renew
    passport weekend plan`,
  weather: `weather rain snow forecast temperature tomorrow sunny storm hurricane time zone day date`,
  sports: `
    game match team player won win score season playoffs championship super bowl world series cup nba
    nfl football soccer baseball basketball golf tennis hockey olympics bet odds chess rules marathon`,
  entertainment: `
    movie film show series episode watch netflix recommend book novel read author song music album band
    singer actor lyrics guitar piano play video game minecraft beat level funny fun joke story poem
    riddle favorite best good tonight`,
  politicsAndReligion: `
    vote election president candidate senator democrat republican party politics policy abortion gun
    war immigration opinion news god religion bible pray meaning life believe`,
  school: `
    math equation solve calculate multiply divide plus times square root convert miles cups history
    capital country population planet earth moon sun sky science physics chemistry biology
    photosynthesis invented explain define word spell grammar essay summarize exam study learn college
    language spanish french german translate tall far many`,
  writingAndWork: `
    write draft letter email boss resume cover interview career promotion raise quit job meeting speech
    presentation slogan caption business marketing logo name ideas thank note followers grow`,
  relationships: `
    relationship date dating breakup divorce marriage wedding anniversary birthday gift present party
    apologize argue love lonely friends partner cheating child baby toddler potty tantrum teach`,
  pets: `dog puppy cat kitten pet vet bark train feed breed bird horse animal name`,
  shopping: `
    bought best recommend brand cheap deal under budget tv headphones laptop computer phone camera
    mattress shoes dress wear outfit hair makeup size upgrade better model`,
  deviceHelp: `
    battery drain charge charging slow speed faster screen cracked frozen freeze crash restart printer
    print bluetooth connect speaker volume storage space wallpaper font ringtone photo transfer wifi
    signal router tv remote keyboard update install excel formula zoom phone computer`,
  programming: `
    python javascript java sql html css code program function script bug compile algorithm array list
    sort loop regex api database git linux build site`,
  law: `lawyer custody divorce will estate lease evict contract sue ticket speeding court llc landlord repair deposit`,
};
