import {splitWords} from './normalize-text.js';

export const STOP_WORDS: ReadonlySet<string> = new Set(
  splitWords(`
    a about actually advice after ago all almost also am an and any anybody anyone anything anyway
    apparently are arent as at basically be because been being bit both but by came can cannot cant
    come could couldnt did didnt do does doesnt doing done dont dumb earlier edit either else etc even
    ever exactly feel for freaking from get gets getting go goes going gonna got gotten guess guys had
    happen happened happening happens has hasnt have havent having he hello help her here hers hes hey
    hi him his honestly how however i idea idk if ill im in into is isnt it its ive just kind kinda
    know last like literally little lol long look looks lot may maybe me might morning most much must
    my myself need night no not now of oh ok okay on one or our out over please pls pretty probably
    question quite rather really right said say saying says seem seems she shes should since so some
    something sorry sort stuff stupid super supposed sure than thank thanks that thats the their them
    then there theres these they theyll theyre theyve thing things think this those though thought to
    today told too tried u up us very wanna want wanted wants was wasnt way we week weeks well went
    were weve what whats when where whether which while who why will with wondering wont worried would
    yeah yesterday yet you your youre
  `),
);
