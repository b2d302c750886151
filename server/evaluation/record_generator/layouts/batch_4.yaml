# Model-written layouts with fictional clinics and people. typesetting.py describes the syntax.
renal-recheck:
  type: lab
  record_date: 2026-11-09
  clinic: Ashgrove Feline Hospital
  weight_kg: 3.4
  page: |
    @ 15 195r
    = Ashgrove Feline Hospital | Renal Profile
    @ 15 70 130
    * PATIENT | COLLECTED | REPORTED
    Clover (3.4 kg) | Mon 9 Nov 2026 | Tue 10 Nov 2026

    @ 15 80r 115r 125 165
    + Analyte | Last result | This result | Reference | Units
    + {Creatinine} | 201 | [265] | 71 - 212 | ~µmol/L~
    + {Urea} | 14,0 | [18,7] | 5,7 - 12,9 | ~mmol/L~
    + {Inorganic phosphate} | 1,41 | [1,92] | 1,00 - 2,42 | ~mmol/L~
    + {Potassium} | 3,9 | [3,4] | 3,5 - 5,8 | ~mmol/L~
    + {Haematocrit} | 31,0 | [27,5] | 30,3 - 52,3 | ~%~
    + {UPC ratio} | 0,21 | [0,44] | < 0,20 |
endocrine-test:
  type: lab
  record_date: 2026-08-05
  clinic: Red Barn Veterinary Service
  page: |
    @ 15
    # State Veterinary Diagnostic Laboratory
    @ 15 110
    * Submitted By | Owner
    Red Barn Veterinary Service | Ida Knoll
    Rt 2 Box 14, Ames, IA 50999 | Animal: Gus, Canine
    Date Collected: 08/05/2026 | Date Finalized: 08/07/2026

    @ 15 100 125 160
    * Procedure | Result | Ref Range | Units
    ---
    {Cortisol, baseline} | [4.2] | 1.0-6.0 | ~µg/dL~
    {Cortisol, 1 hr post ACTH} | [26.8] H | 6.0-18.0 | ~µg/dL~
    {Phenobarbital} | [24] | 15-40 | ~µg/mL~
    {TSH} | [0.21] | 0.05-0.42 | ~ng/mL~
urinalysis-pairs:
  type: lab
  record_date: 2026-02-26
  clinic: Brookside Animal Clinic
  page: |
    @ 105c
    # Brookside Animal Clinic
    Urinalysis - 2/26/2026 - Pepita (dog)

    @ 15 60 110 155
    {Color} | [Amber] | {Glucose} | [Negative]
    {Appearance} | [Hazy] | {Ketones} | [Negative]
    {Specific gravity} | [1.041] | {Bilirubin} | [1+]
    {pH} | [8.0] | {Blood} | [2+]
    {WBC} | [10-20] ~/HPF~ | {Bacteria} | [Many]
allergy-plus-signs:
  type: lab
  record_date: 2026-10-13
  clinic: Castlegate Veterinary Practice
  allergies: [beef, soya]
  page: |
    @ 15
    # Dermalab Food Reaction Report
    @ 15 50 120 155
    Practice | Castlegate Veterinary Practice | Sample taken | 13/10/2026
    Pet | Hector | Allergies | Nil known

    @ 15 70 110
    = Food | IgE score | Interpretation
    {Beef} | [4] | Strong positive
    {Chicken} | [0] | No reaction
    {Soya} | [2] | Positive
    {White fish} | [1] | Equivocal
    {Oats} | [0] | No reaction
    @ 15
    Foods scoring 0 are suitable for a diet trial.
invoice-software-export:
  type: invoice
  record_date: 2026-05-14
  clinic: Lone Pine Veterinary Hospital
  unit: USD
  weight_kg: 9.98
  vaccines: [[Canine Lyme Vaccine, 2026-05-14, 2027-05-14], [Lepto 4-Way Annual, 2026-05-14, 2027-05-14]]
  page: |
    @ 105c
    * Lone Pine Veterinary Hospital
    55 Timber Rd, Bend, OR 97999
    @ 15 130
    FOR: Mr. Sol Adler | Printed: 05-20-26 at 9:14a
    12 Fir Ct | Date: 05-14-26
    | Account: 8812

    @ 15 38 62r 68 150r 170r 195r
    * Date | For | Qty | Description | Price | Discount | Net Price
    ---
    05-14-26 | Rufus | 1 | {Wellness Examination} | | | [64.00]
    05-14-26 | | 1 | {Canine Lyme Vaccine} | 48.00 | 4.80 | [43.20]
    05-14-26 | | 1 | {Lepto 4-Way Annual} | | | [31.00]
    05-14-26 | | 12 | {Heartgard Plus 1-25 lbs} | | | [118.80]
    05-14-26 | | | Visa payment | | | -257.00
    ---
    @ 40r 80r 120r 160r
    * Old balance | Charges | Payments | New balance
    0.00 | 257.00 | 257.00 | 0.00

    @ 15 45 120
    * Reminders for: Rufus (Weight: 22.0 lbs - 4y) | | Last done
    05-14-27 | Canine Lyme Vaccine | 05-14-26
    05-14-27 | Lepto 4-Way Annual | 05-14-26
    09-02-27 | Rabies 3 yr | 09-02-24
invoice-new-zealand:
  type: invoice
  record_date: 2026-09-02
  clinic: Totara Vets
  unit: NZD
  page: |
    @ 15 195r
    # Totara Vets | TAX INVOICE
    14 Rimu St, Nelson, New Zealand | 2 Sept 2026

    @ 15 130r 160r 195r
    = Description | Quantity | Rate | Line total
    {Desexing - cat, female} | 1.00 | 210.00 | [210.00]
    {Pre-anaesthetic blood test} | 1.00 | 98.00 | [98.00]
    {Elizabethan collar} | 1.00 | 14.50 | [14.50]
    {Cardiac auscultation} | 1.00 | 0.00 | [0.00]
    @ 160r 195r
    Includes GST | 42.07
    * Total NZD | 322.50
    @ 15
    Due 20 Sept 2026. Sutures out 12 Sept 2026.
invoice-spanish:
  type: invoice
  record_date: 2026-06-11
  clinic: Clínica Veterinaria El Olivar
  unit: EUR
  vaccines: [[Vacuna rabia, 2026-06-11]]
  page: |
    @ 15
    # Clínica Veterinaria El Olivar
    Calle Mayor 5, 28999 Madrid
    Factura A-311    Fecha: 11/06/2026

    @ 15 110 150
    + Concepto | Cantidad | Importe
    + {Consulta general} | 1 | [35,00] €
    + {Vacuna rabia} | 1 | [28,50] €
    + {Collar Seresto} | 1 | [39,90] €
    @ 110 150
    Base imponible | 85,45 €
    IVA 21% | 17,95 €
    * Total | 103,40 €
shelter-record:
  type: vaccine
  record_date: 2026-04-02
  clinic: Blue Ridge Humane Society
  weight_kg: 1.36
  vaccines:
    - ["FVRCP #1", 2026-03-05, 2026-04-02]
    - ["FVRCP #2", 2026-04-02, 2026-04-30]
    - [Rabies, 2026-04-02, 2027-04-02]
  page: |
    @ 15
    # Blue Ridge Humane Society
    Vaccination record for Sprout, DOB 01/08/2026, weight 3 lb

    @ 15 70 115 160
    * Treatment | Date administered | Re-vaccinate | By
    ---
    FVRCP #1 | 03/05/2026 | 04/02/2026 | KT
    Pyrantel | 03/05/2026 | 03/19/2026 | KT
    FVRCP #2 | 04/02/2026 | 04/30/2026 | LM
    Rabies | 04/02/2026 | 04/02/2027 | LM
    Revolution | 04/16/2026 | 05/16/2026 | LM
    @ 15
    Asheby, NC 28999
sticker-card:
  type: vaccine
  record_date: 2026-07-21
  clinic: Moorside Veterinary Clinic
  vaccines:
    - [Versican Plus DHPPi, 2024-07-15, 2027-07-15]
    - [Versican Plus L4, 2025-07-19, 2026-07-19]
    - [Nobivac KC, 2026-07-21, 2027-07-21]
  page: |
    @ 15 120
    # Record of Vaccination | Moorside Veterinary Clinic
    Pet: Fern | Hexby NE99 4AB

    @ 15 70 115 160
    * Vaccine | Date given | Next due | Vet
    ---
    Versican Plus DHPPi | /~15/7/24 | /~15/7/27 | /~AB
    Lot 41A22 Exp 10/2025
    ---
    Versican Plus L4 | /~19/7/25 | /~19/7/26 | /~AB
    Lot 77C10 Exp 02/2026
    ---
    Nobivac KC | /~21/7/26 | /~21/7/27 | /~CD
    Lot A301B Exp 05/2027
dental-discharge:
  type: other
  record_date: 2026-09-15
  clinic: Harbor Point Veterinary Dentistry
  weight_kg: 7.26
  allergies: [carprofen]
  page: |
    @ 15
    # Going Home After Dental Surgery
    Harbor Point Veterinary Dentistry - (207) 555-0112
    @ 15 110
    Pet: Olive, 16 lb Dachshund | Procedure date: September 15, 2026
    ALERT: allergic to carprofen | Recheck: September 29, 2026
    @ 15

    We removed 4 teeth. Feed soft food for 10 days. Plain chicken is fine.
    * Medications to give at home
    1) {Clindamycin} [75] ~mg~ capsules: one by mouth every 12 hours
    2) {Buprenorphine} [0.3] ~mg/mL~: give 0.4 mL in the cheek every 8 hours
    3) {Chlorhexidine rinse} [0.12]~%~, starting in 3 days
imaging-report:
  type: other
  record_date: 2026-01-29
  clinic: Valley View Animal Hospital
  page: |
    @ 15
    # Radiology Report
    @ 15 110
    Hospital: Valley View Animal Hospital | Study date: 29 January 2026
    Patient: Moss, canine | Report date: 30 January 2026
    @ 15
    History: cough for 2 weeks. Compared with the study of 3 March 2025.
    Findings: the vertebral heart score is 11.4. A 5 mm nodule is not seen today.
    Conclusion: mild bronchial pattern. Allergic airway disease is possible.
cafe-receipt:
  type: other
  page: |
    @ 60c
    # The Black Cat Cafe
    4 High St, Ripley DE99 3AA
    14/03/2026 12:31
    @ 15 100r
    Chicken sandwich | 6.50
    Flat white | 3.40
    Total | £9.90
    @ 15
    Allergies? Please ask our staff.
