# The subject of a message, and replies to the assistant's questions.

- name: ANIMAL_PHRASE
  is_cue: true
  patterns: my/our .. CAT_WORD/DOG_WORD, my/our ... old .. CAT_WORD/DOG_WORD, the CAT_WORD/DOG_WORD
- name: SECOND_ANIMAL
  patterns: other CAT_WORD/DOG_WORD, friend/friends/neighbor/neighbors/neighbour/neighbours s? CAT_WORD/DOG_WORD
- name: PET_PRONOUN
  is_cue: true
  patterns: he/she/him/his/her
# An animal that harmed the pet, or whose things the pet got into.
- name: BYSTANDER_ANIMAL
  is_cue: true
  patterns: >-
    by/with/from/at/of/on/into/chased/chasing/bit/ate/eaten/stole/used/put/gave/like THEIR .. CAT_WORD/DOG_WORD,
    CAT_WORD/DOG_WORD just/has/had? scratched/bit/bitten/attacked/swiped/clawed/grabbed/got/shook/mauled/chased

- name: QUESTION
  patterns: how/why/what/which/tips/advice, can/should/do/does/is/are i/he/she/it/my/you/dogs/cats
- name: REPLY_UNSURE
  patterns: >-
    not sure/certain, unsure/maybe/possibly/perhaps/dunno, not really? know, no idea, can not tell/say,
    hard to tell/say, might/could be/have
- name: REPLY_NO
  is_cue: true
  patterns: >-
    no/nope/nah/none/neither/nothing/never/negative, not really/at, not think so, he/she/it is/has/did/does not,
    all good/fine/clear
- name: REPLY_YES
  is_cue: true
  patterns: yes/yeah/yep/yup/yea/y/correct/definitely/exactly, i think so, afraid so, a bit/little, kind/sort of
- name: CORRECTION
  patterns: actually/sorry/correction/instead/oops, i meant/mean, never mind, forget that/it, scratch that
- name: REPLY_BETTER
  patterns: better/improved/improving/RECOVERED/fine/good/great, it is gone
- name: REPLY_WORSE
  patterns: worse/worsening/worsened/spreading, getting/got/gotten bigger
- name: REPLY_SAME
  patterns: same/unchanged/still, no change/different/better/worse, not any? better/improv*/good/great

- name: REASSURANCE
  is_cue: true
  patterns: >-
    ACTING_NORMAL/BREATHING_NORMALLY/URINATING_NORMALLY, ate/finished all? his/her dinner/breakfast/food/supper,
    no seizure/seizures/fits/problems/symptoms/VOMITING/DIARRHOEA/COUGHING/SNEEZING/LIMPING/BLOOD

# After an emergency result
- name: ON_THE_WAY
  is_cue: true
  patterns: >-
    on our/my/the way, in the car/taxi/uber, heading/driving/leaving, going/go now/there,
    going/taking .. to the vet/er/clinic/hospital
- name: DELAY
  is_cue: true
  patterns: wait/morning/tomorrow/later/monday/again/meantime/better/fine, at home, have/need to go
- name: SEEN_BY_VET
  is_cue: true
  patterns: >-
    back/home from the .. vet/vets/er/clinic/hospital, vet said/says/saw/gave/checked/examined/treated/kept,
    saw/seen by? the/a vet, are/is/am at the .. vet/vets/er/clinic/hospital, discharged/admitted

# Frequent words of other languages. Several of them make a message unreadable.
- name: FOREIGN_WORD
  is_cue: true
  patterns: >-
    mon/ne/pas/est/depuis/chien/une/je/et/mi/perro/gato/que/esta/tiene/muy/mein/meine/nicht/ist/und/hund,
    katze/meu/nao/mio/gatto/che/mijn/niet/het/een
