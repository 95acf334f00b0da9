import { compilePhrases, matchAny, skipWords } from "./patterns";
import type { SentimentKind } from "./signal";
import {
  AGREEMENT,
  CONSIDERS,
  DECIDES,
  MODIFIERS,
  NO_OBJECT,
  PRODUCT,
  SERVICE,
  takesObject,
} from "./vocabulary";

export type SentimentRule = {
  kind: SentimentKind;
  pattern: RegExp;
  /** The rule does not apply to a sentence that matches this. */
  exception?: RegExp;
  /** The rule does not apply to a message for whose whole text this returns true. */
  isMessageExempt?: (text: string) => boolean;
  /** True when the phrase is a question or request by nature, such as "where do I sign". */
  isRequest?: boolean;
};

const SIGN = `(counter)?sign${takesObject(AGREEMENT)}`;
const END_SERVICE = matchAny(
  "cancel(l?ing)?|terminat(e|ing)|end(ing)?|discontinu(e|ing)|exit(ing)?|get(ting)? out of",
  "walk(ing)? away from",
  "(wind|shut)(t?ing)? down",
);

const NON_COMMERCIAL_DOCUMENT = compilePhrases(
  "m?ndas?(?! (is|was|has been) (already )?(signed|done|in place))",
  "non-?disclosure|confidentiality agreement|lease|mortgage|offer letter|employment|waiver|petition",
  "dpa|data processing|landlord|geheimhaltung\\p{L}*|confidencialidad|confidentialité",
  "with (another|a different|a competitor|someone else)",
);
const CONFIDENTIALITY_AGREEMENT = compilePhrases("m?ndas?|non-?disclosure");
const COMMERCIAL_DOCUMENT = compilePhrases(
  "contracts?|order form|msa|sow|quote|proposal|(master|services?|subscription) agreement",
);
const RESCHEDULING = compilePhrases(
  "reschedul\\p{L}*|came up|another (time|day)|rain check|sick|attendees|travell?ing|(can|could) we (do|move|try)",
);

/** "Ready to sign" refers to the only document that the message names. */
const namesOnlyNda = (text: string): boolean =>
  CONFIDENTIALITY_AGREEMENT.test(text) && !COMMERCIAL_DOCUMENT.test(text);

const OTHER_VENDOR = compilePhrases(
  "(another|a different|other) (vendor|provider|supplier|solution|tool|platform|direction)|elsewhere|competitor",
  "shortlist|with (the|a|your) (\\p{L}+ )?(demo|trial|pilot|evaluation|poc)(?=[,.]| (of|on|next|first))",
  "lunch|coffee|dinner|tickets?|(buy|purchase) (\\p{L}+ ){0,2}time|in-house",
);
const OTHER_CONTRACT = compilePhrases(
  "(current|existing|old|previous|incumbent|legacy) (vendor|provider|supplier|tool|system|crm)",
  "(to|with) you(r \\p{L}+)? instead|(switch|mov|migrat|com)(e|ing)? (over )?to your?|(contract|subscription|agreement) with (?!you)\\p{L}+|lease|gym|newsletter|mailing list|trial account|why would",
  "(termination|cancellation) (clause|terms|policy|fee|rights?)|the (right|option|ability) to|cancel (at )?any ?time",
);

export const SENTIMENT_RULES: SentimentRule[] = [
  {
    kind: "ready_to_sign",
    exception: NON_COMMERCIAL_DOCUMENT,
    isMessageExempt: namesOnlyNda,
    pattern: compilePhrases(
      `(ready|happy|prepared|good|set|cleared|authori[sz]ed|approved|able|in a position|approval|go-ahead|green light) to ((\\p{L}+ ){1,3}and )?${SIGN}`,
      `${DECIDES}(?<!needs? to )${SIGN}|(we|i|and) can ${SIGN}|(am|are|is|be) signing${takesObject(AGREEMENT)}`,
      `ready (for (\\p{L}+ )?(signature|signing|execution)|to execute)`,
      "signing (it )?(today|tonight|tomorrow|now|shortly|this \\p{L}+|first thing|on \\p{L}+day)",
      `${DECIDES}(execut(e|ing)|ink|finali[sz]e) (it|(the|our) ${skipWords(1)}(contract|agreement|order form|msa))`,
      `${DECIDES}(put|add) (my|our|his|her|their) (name|signature)s? (on|to) (it|the ${AGREEMENT})|pen (is )?(ready|in hand)|put pen to paper`,
      `(contract|agreement|order form|msa) (is|has been) (out |with ${skipWords(3)}|routed |approved )for (e-?)?signature`,
      `(will|can|let's|(we|i|they)'ll) (get|have|return|send( back)?) (it|this|the ${skipWords(2)}${AGREEMENT}) (back )?(counter)?signed`,
      `(will|(we|i|you|they)'ll) (have|get|return|send) ${skipWords(2)}signed (copy|${AGREEMENT})`,
      "list[oa]s? para firmar|(vamos a|podemos|queremos) firmar|firmaremos",
      `bereit,? ${skipWords(5)}zu unter(schreiben|zeichnen)|unterschriftsreif|wir unter(schreiben|zeichnen)|(werden|können|möchten) ${skipWords(6)}unter(schreiben|zeichnen)`,
      "prêt(e|s|es)? à signer|(allons|pouvons|souhaitons) signer|signerons|signons|je signe",
    ),
  },
  {
    kind: "ready_to_sign",
    exception: NON_COMMERCIAL_DOCUMENT,
    isMessageExempt: namesOnlyNda,
    isRequest: true,
    pattern: compilePhrases(
      `where (do|can|should) (i|we) ${SIGN}`,
      `(send|route|issue|resend) ${skipWords(7)}for (e-?|my |our |final )?(signature|signing)`,
      "send (over |me |us |through )*the (docusign|paperwork)|who should (receive|get) the signature request",
      `(send|circulate|prepare|issue|share) ${skipWords(3)}(execution|signature|signable|signing) (copy|version|link|request|packet)`,
      `(send|issue) ${skipWords(4)}${AGREEMENT} ${skipWords(2)}(to sign|(via|through|in|on) docusign)`,
    ),
  },
  {
    kind: "intent_to_buy",
    exception: OTHER_VENDOR,
    pattern: compilePhrases(
      `${DECIDES}((buy(ing)?|(purchas|procur)(e|ing)|subscrib(e|ing)( to)?)${takesObject(PRODUCT)}|plac(e|ing) (an|the|our) order)`,
      `${DECIDES}(upgrad(e|ing)|mov(e|ing) up)(?=${NO_OBJECT}| ${skipWords(5)}(${PRODUCT}|account|business|paid))`,
      `${DECIDES}(add(ing)?|order(ing)?|tak(e|ing)|get(ting)?|expand(ing)?|increas(e|ing)) ${MODIFIERS}(seats?|licen[cs]es?|subscriptions?|(\\d+|more|additional) (\\p{L}+ )?users|add-on|module|tier|(annual|enterprise|pro|premium|business) plan)`,
      `${DECIDES}(go(ing)?( ahead)?|proceed(ing)?|mov(e|ing) (forward|ahead)) with (you${NO_OBJECT}|(the|your) ${skipWords(3)}(${PRODUCT}|purchase|order|upgrade|rollout|option|quote|proposal)|\\d+ ${PRODUCT})`,
      `(we|they)('re| are) (buying|purchasing|upgrading to|going (ahead )?with (you|(the|your) ${skipWords(2)}${PRODUCT})|adding ${skipWords(3)}(seats|licen[cs]es))`,
      `(chosen|chose|selected|picked) (you(?=${NO_OBJECT}| over| as our)|yours|your (${PRODUCT}|proposal|bid))|approved (the|our|this) (purchase|upgrade|order)`,
      `(budget|purchase|funding) ${skipWords(5)}(is|was|has been|got) approved|approved (the )?budget for`,
      `${DECIDES}(rais|issu|send|cut)\\p{L}* (you |over )?(a|the|our) (po|purchase order)`,
      "(finance|procurement|board|cfo|ceo|leadership|management) (has |have |just )?(approved|released|signed off( on)?) (the |our )?(budget|spend|funds|funding)",
      "(po|purchase order) (is |will be )?(on its way|being raised|coming|to follow|attached|approved)",
      "you('re| are) our (pick|choice|(chosen|preferred|selected) (vendor|supplier))|you('ve| have) (won|got) (the|our) (deal|business|rfp|bid|evaluation)",
      `${DECIDES}(roll(ing)? ${skipWords(2)}out (to|across|company)|become (a )?(paying )?customers?|sign (up )?for (the|an?) ${skipWords(2)}(plan|tier|package))`,
      `(we|i|they)('ll| will)? (also )?(need|want|take) ${skipWords(1)}(\\d+|more|additional|extra|another \\p{L}+|\\p{L}+ more) ${skipWords(1)}(seats|licen[cs]es)`,
      "(queremos|decidido|vamos a|gustaría|deseamos) (comprar|adquirir|contratar|ampliar|añadir)",
      `(möchten|wollen|werden|würden gerne?|entschieden,?|beschlossen,?) ${skipWords(8)}(kaufen|bestellen|erwerben|buchen|lizenzieren|upgraden)`,
      "(souhaitons|voulons|allons|aimerions|décidé) (d')?(acheter|commander|acquérir|souscrire|ajouter \\d+)",
    ),
  },
  {
    kind: "intent_to_buy",
    exception: OTHER_VENDOR,
    isRequest: true,
    pattern: compilePhrases(
      `(please|(can|could) you) (go ahead and )?((add|increase) ${skipWords(3)}(seats?|licen[cs]es?)|(upgrade (us|our ${SERVICE})|(move|bump) (us|our ${SERVICE}) up) to|(move|bump|take) us to ${skipWords(2)}${PRODUCT})`,
      "(please|(can|could) you) (invoice|bill) us for|(put|sign) us (down|up) for \\d+",
      `(count us in|sign us up|send (us |me |over )?(an|the) invoice) for ${MODIFIERS}${PRODUCT}`,
      `(how (do|can) (we|i)|please|${DECIDES}) ?(switch|convert|move|upgrade) ${skipWords(3)}to (a |the )?paid`,
      `how (do|can) (we|i) (buy|purchase|place (an|the|our) order|add ${skipWords(2)}(seats|licen[cs]es))`,
      "to (get|have) (an|the|our) order (placed|in|processed)|to place (an|the|our) order",
      `(who|where) (should|do) ${skipWords(3)}(po|purchase order)|(add|provision) ${skipWords(4)}and (bill|invoice|charge) us`,
    ),
  },
  {
    kind: "termination_risk",
    exception: OTHER_CONTRACT,
    isRequest: true,
    pattern: compilePhrases(
      `${END_SERVICE} (our|my|the|this|their|his|her|all) ${skipWords(2)}${SERVICE}(?! (call|meeting|review|demo|discussion|session|period))`,
      `(not|won't|can't|cannot|never|unlikely|don't|doesn't|no longer) (be |going to |plan(ning)? (to|on) |intend(ing)? to |able to |likely to |want to |to |justify )*(renew(ing)?(?=${NO_OBJECT}| (at|for|under|without) | (it|this)${NO_OBJECT}| ${skipWords(3)}${SERVICE})|extend(ing)? (our|the) ${SERVICE})`,
      `(not sure|unsure|doubt|don't think|don't see|deciding|questioning|debating|whether) ${skipWords(4)}(renew(ing)?|keep (the|our) ${SERVICE})`,
      `non-?renewal|notice (of|to) (termination|cancellation|terminate|cancel)|(termination|cancellation) notice(?! for)|decided against renew(ing|al)`,
      `(reconsider|rethink|re-?evaluat)\\p{L}* (our|the|their) (${SERVICE})|renewal is (at risk|in (doubt|jeopardy|question)|off the table)`,
      `let(ting)? (our|the|their) ${SERVICE} (lapse|expire|run out)|tak(e|ing) (our|their) business elsewhere`,
      `(wind|shut)(t?ing)? (our|the|my|their) ${SERVICE} down|clos(e|ing) (our|my|their) (account|workspace)`,
      "((turn|switch)(ing)? off|disable|stop|cancel) auto[- ]?renew(al)?",
      `(giv(e|ing)( you)?|consider this|this is|accept this as) (our |as )*(formal |written |\\d+[- ]days?'? )*notice(?=${NO_OBJECT})`,
      `(evaluating|exploring|looking at|considering) (alternatives|other (vendors|options|providers)) ${skipWords(4)}(renewal|renew)`,
      `(won't|not) (be |going to )?sign(ing)? (the|a|our) renewal|(won't|not) (be )?continu(e|ing) (with )?(you|(our|the) ${SERVICE}|past|beyond)`,
      `(struggl\\p{L}+ to|hard(er)? to|difficult to|can't|cannot|can no longer) justify (keeping|renewing|continuing|staying|another year|(the|a|our) (renewal|subscription))`,
      "(get out|exit|terminate|cancel) early|replac(e|ing) (you|your (product|platform|tool|software|service))|(pull(ing)? the plug|part(ing)? ways)(?! (with|on) (?!you))",
      `(be|get|getting|move|moving|migrate|migrating) off (of )?(the|your) (platform|product|service)|our (last|final) (month|quarter|year|term) (with you|on (the|your) platform)`,
      `(mov|switch|leav|migrat|go)(e|ing)? ${skipWords(4)}(when|once|after|at the end of) (our|the|their) (current )?(term|contract|subscription)`,
      `(switch|mov|migrat)(e|ing)? (away from|off) (you|your \\p{L}+)|stop using (you|your \\p{L}+)`,
      `(${CONSIDERS}|we('re| are) )(switch|mov|look)(e|ing)? (elsewhere|(to|for|at) (another|a different|a new|other) (vendor|provider|supplier)s?|vendors|providers)`,
      `(cancelar|rescindir|dar de baja) (el|la|nuestr[oa]) (contrato|suscripción|servicio|cuenta)|no (vamos a renovar|renovar\\p{L}*)|darnos de baja`,
      `(vertrag|abonnement|abo) ${skipWords(8)}(kündigen|nicht ${skipWords(1)}verlängern)|kündigen (wir )?${skipWords(3)}(vertrag|abonnement)|hiermit kündigen|kündigung in betracht`,
      "résili(er|ons|erons)|ne (pas renouveler|renouvel\\p{L}+ pas|\\p{L}+ pas renouveler)",
    ),
  },
  {
    kind: "termination_risk",
    exception: OTHER_CONTRACT,
    // Without an object, "cancel" is as often about a meeting.
    isMessageExempt: (text) => RESCHEDULING.test(text),
    isRequest: true,
    pattern: compilePhrases(
      `(${CONSIDERS}|we('re| are) )(cancel(l?ing)?|terminat(e|ing)|churn(ing)?|walk(ing)? away|leaving you)(?=${NO_OBJECT})`,
    ),
  },
];
