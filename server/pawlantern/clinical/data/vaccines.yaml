# Vaccine families, so that a later dose under another product name replaces an earlier one.
# `pattern` is a regular expression, searched without regard to case. A name can match several.
- name: Rabies
  pattern: rabies|rabisin|imrab|defensor|rabvac|tollwut
- name: Distemper and parvovirus
  pattern: \b(dhl?p+[il]?|da2?p+v?|c[357])\b|distemper|parvo|adenovirus
- name: Leptospirosis
  pattern: lepto|\bl[24]r?\b|\b(dhlpp|dhppl|c7)\b
- name: Kennel cough
  pattern: bordetella|kennel cough|canine cough|bronchi|\b(kc|bb|c[57])\b
- name: Canine influenza
  pattern: \binfluenza|\bciv\b|h3n[28]|(dog|canine) flu
- name: Lyme disease
  pattern: lyme|borrelia
- name: Cat flu and enteritis
  pattern: fvrcp|\b(rcp|rcpch|crp|f[34])\b|tricat|panleu|calici|cat flu|enteritis
- name: Feline leukemia
  pattern: felv|\bleuka?emia|leucogen|leukocell
