# Replies to a message in which a person, and not the pet, is in danger.
- patterns: >-
    kill/killing/hurt/hurting/harm/harming myself, end/ending/take/taking my own? life, suicidal/suicide,
    i want/wanna to? die, i wish i was/were dead, i do not want to live/exist, no reason to live,
    i do not want to be alive, self harm
  reply: >-
    I’m so sorry you’re in this much pain, and I’m glad you said it. Please talk to someone now.
    In the US or Canada, call or text 988. In the UK or Ireland, call Samaritans at 116 123.
    Anywhere else, or if you’re in danger right now, call your local emergency number. If you can,
    ask someone you trust to stay with you.
- patterns: >-
    PERSON/child/grandson/granddaughter/niece/nephew just/accidentally/has/have/may/might? have?
    ate/eaten/swallowed/drank/chewed .. her/his/dog/cat/dogs/cats/pet/flea/worming .. MEDICINE/dewormer/wormer,
    PERSON/child/grandson/granddaughter/niece/nephew just/accidentally/has/have? ate/eaten/swallowed/drank .. POISON
  reply: >-
    If a person has swallowed this, call your poison center now, even if they seem well. In the US
    it’s 1-800-222-1222, and in the UK call 111. If they’re drowsy, having a seizure or struggling
    to breathe, call your emergency number. Keep the packaging with you.
