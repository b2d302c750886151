# Signs that rule out "wait", whatever the classifier says. They have the syntax of red-flag signs.
- signs: BLOOD_IN_STOOL, BLOOD_IN_URINE
- signs: WEIGHT_LOSS & THIRSTY/VOMITING/DIARRHOEA/NOT_EATING/LETHARGIC
- signs: VOMITING & FOR_DAYS/LETHARGIC/NOT_EATING/WEAK, VOMITING & BELLY + pain/painful/sore/tender
- signs: DIARRHOEA & FOR_DAYS/LETHARGIC/WEAK, DIARRHOEA + REPEATEDLY
- signs: NOT_EATING & LETHARGIC/NOT_DRINKING/WEAK, NOT_EATING anything
- signs: ATTACKED & puncture/punctures/wound/wounds/cuts
- signs: SWALLOWED .. cooked/chicken/turkey/rib bone/bones/carcass
