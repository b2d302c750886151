# Model-written layouts with fictional clinics and people. typesetting.py describes the syntax.
senior-screen:
  type: lab
  record_date: 2026-03-23
  clinic: Magnolia Park Animal Hospital
  weight_kg: 14.97
  page: |
    @ 15 195r
    # Crestline Labs | Senior Screen
    @ 15 45 115 150
    Ordered by: | Magnolia Park Animal Hospital | Specimen date: | 03/23/2026
    Patient: | Ruby, Beagle, 33 lb | Result date: | 03/24/2026

    @ 15 85r 92 105 140 175
    = Analyte | Value | | Units | Ref. Interval | Prior
    {Glucose} | [388] | H | ~mg/dL~ | 70-143 | 112
    {Fructosamine} | [512] | H | ~µmol/L~ | 177-314 |
    {Alkaline Phosphatase} | [640] | H | ~U/L~ | 23-212 | 180
    {GGT} | [4] | | ~U/L~ | 0-11 | 2
    {Triglycerides} | [291] | H | ~mg/dL~ | 10-100 | 88
    {Potassium} | [4.0] | | ~mEq/L~ | 3.5-5.8 | 4.4
    {Lymphocytes} | [940] | L | ~/µL~ | 1060-4950 | 1800
    {Hemoglobin} | [15.2] | | ~g/dL~ | 13.4-20.7 | 16.0
dutch-lab:
  type: lab
  record_date: 2026-05-07
  clinic: Dierenartsenpraktijk Het Molenveld
  page: |
    @ 15
    * Dierenartsenpraktijk Het Molenveld
    Molenweg 2, 9999 AA Veldhuis, The Netherlands
    # Blood results
    Patient: Minoes (cat)    Sample date: 07-05-2026    Born: 12-08-2014

    @ 15 70 100 135
    + Test | Result | Unit | Reference
    + {Urea} | [9,8] | ~mmol/l~ | 5,7 - 12,9
    + {Creatinine} | [141] | ~µmol/l~ | 71 - 212
    + {Total protein} | [78] | ~g/l~ | 57 - 89
    + {Calcium} | [2,61] | ~mmol/l~ | 1,95 - 2,83
    + {Thrombocytes} | [255] | ~10^9/l~ | 151 - 600
fecal-report:
  type: lab
  record_date: 2026-06-16
  clinic: Sunnyside Pet Hospital
  page: |
    @ 15
    # Parasitology Report
    Sunnyside Pet Hospital, 70 Vine St, Lodi, CA 95999
    Pet: Chip    Collected: Jun 16, 2026

    @ 15 90 140
    * Test | Result | Expected
    ---
    {Roundworm antigen} | [Negative] | Negative
    {Hookworm antigen} | [Positive] | Negative
    {Coccidia oocysts} | [Few] | None seen
    {Consistency} | [Soft] | Formed
allergy-class-and-verdict:
  type: lab
  record_date: 2026-09-29
  clinic: Banksia Road Veterinary Clinic
  allergies: [kangaroo, rye grass]
  unit: kU/L
  page: |
    @ 15
    = Serum Allergy Test
    Referring clinic: Banksia Road Veterinary Clinic, Perth WA 6999
    Patient: Digger    Collected: 29/09/2026

    @ 15 75 115 145
    + Allergen | IgE (kU/L) | Class | Result
    + {Kangaroo} | [6.40] | 3 | Positive
    + {Chicken} | [0.20] | 0 | Negative
    + {Rye grass} | [2.15] | 2 | Positive
    + {Wheat} | [0.51] | 1 | Equivocal
    + {Alternaria} | [0.08] | 0 | Negative
invoice-puppy-visit:
  type: invoice
  record_date: 2026-08-11
  clinic: Four Corners Veterinary Clinic
  unit: USD
  weight_kg: 6.8
  vaccines:
    - [DA2PPV Puppy Booster, 2026-08-11, 2026-09-08]
    - [Bordetella Injectable, 2026-08-11, 2027-08-11]
  page: |
    @ 15 140
    = Four Corners Veterinary Clinic | Paid in full
    1 Main St, Aztec, NM 87999 | Receipt # 20417
    Patient: Nacho, 15.0 lb | Service date: 8/11/26

    @ 15 30 140r 165r 192r
    * Qty | Services and products | Each | Tax | Ext. price
    ---
    1 | {Puppy Exam} | 55.00 | 0.00 | [55.00]
    1 | {DA2PPV Puppy Booster} | 32.00 | 0.00 | [32.00]
    1 | {Bordetella Injectable} | 27.00 | 0.00 | [27.00]
    2 | {Strongid Dewormer} | 9.25 | 0.00 | [18.50]
    @ 165r 192r
    * Grand total | 132.50

    @ 15 90
    * Upcoming care | Due on
    DA2PPV Puppy Booster | 9/8/26
    Rabies 1 Year | 9/8/26
    Bordetella | 8/11/27
invoice-ireland:
  type: invoice
  record_date: 2026-10-06
  clinic: Corrib Small Animal Practice
  unit: EUR
  page: |
    @ 105c
    # Corrib Small Animal Practice
    Quay Road, Galway, Ireland
    @ 15 120
    Invoice INV-0921 | Issued 06/10/2026
    Pet: Seamus | Pay by 20/10/2026

    @ 15 120r 150r 192r
    + Details | Net | VAT rate | Gross
    + {Out of hours consultation} | €88.11 | 13.5% | €[100.00]
    + {X-ray, 2 views} | €123.35 | 13.5% | €[140.00]
    + {Loxicom 32 ml} | €21.14 | 23% | €[26.00]
    @ 150r 192r
    * Amount due | €266.00
boarding-certificate:
  type: vaccine
  record_date: 2026-06-30
  clinic: Twin Pines Animal Hospital
  vaccines:
    - [Rabies Canine 3 Year, 2025-06-24, 2028-06-24]
    - [DHPP, 2026-06-30, 2029-06-30]
    - [Canine Influenza Bivalent, 2026-06-30, 2027-06-30]
  page: |
    @ 105c
    # Vaccination Certificate
    Twin Pines Animal Hospital
    @ 15 110
    Patient: Koda | Date of birth: 4/2/2021
    Owner: J. Park, Boise, ID 83999 | Certificate date: 7/15/2026

    @ 15 80 115 145 172
    = Vaccine | Manufacturer | Serial | Given on | Good until
    Rabies Canine 3 Year | Merial | 18422 | 6/24/2025 | 6/24/2028
    DHPP | Zoetis | 55A10 | 6/30/2026 | 6/30/2029
    Canine Influenza Bivalent | Merck | 0917 | 6/30/2026 | 6/30/2027
cat-booster-card:
  type: vaccine
  record_date: 2026-02-17
  clinic: Abbey Lane Vets
  vaccines:
    - [Nobivac Tricat Trio, 2025-02-13, 2026-02-13]
    - [Nobivac FeLV, 2025-03-06, 2026-03-06]
    - [Nobivac Ducat, 2026-02-17, 2027-02-17]
  page: |
    @ 15
    # Cat Vaccination Record
    Abbey Lane Vets, Whitby YO99 1AB

    @ 15 55 115 155
    + Given | Vaccine | Signed | Booster due
    + /~13/02/25 | Nobivac Tricat Trio | /~R Hale | /~13/02/26
    + /~06/03/25 | Nobivac FeLV | /~R Hale | /~06/03/26
    + /~17/02/26 | Nobivac Ducat | /~S Ito | /~17/02/27
skin-consultation:
  type: other
  record_date: 2026-04-14
  clinic: Lighthouse Veterinary Centre
  weight_kg: 9.2
  allergies: [chicken, egg]
  page: |
    @ 15
    # Lighthouse Veterinary Centre
    * Consultation summary
    @ 15 50 115 145
    Patient | Dottie | Seen on | 14 April 2026
    Known allergies | Chicken, egg | Weight | 9.2 kg
    @ 15

    Dottie tolerates lamb and rice well. Avoid flavoured chews.
    * Prescribed
    {Oclacitinib} [5.4] ~mg~, one tablet twice a day for 14 days
    {Cefalexin} [250] ~mg~, one tablet twice a day for 21 days
written-prescription:
  type: other
  record_date: 2026-12-08
  clinic: Kingfisher Veterinary Surgery
  page: |
    @ 15
    # Veterinary Prescription
    Kingfisher Veterinary Surgery, 9 Weir St, Bath BA99 2CD
    @ 15 60
    Animal: | Tigger, cat
    Date of issue: | 08/12/2026
    Valid until: | 08/06/2027
    Medicine: | {Felimazole} [2.5] ~mg~ coated tablets
    Quantity: | 100
    Directions: | One tablet twice daily
