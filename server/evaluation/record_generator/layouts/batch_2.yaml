# Model-written layouts with fictional clinics and people. typesetting.py describes the syntax.
blood-count-analyzer:
  type: lab
  record_date: 2026-01-27
  clinic: Elm Street Veterinary Associates
  weight_kg: 18.14
  page: |
    @ 15 75 135
    Client: Ruiz, Ana | Sex: Male/Castrated | Elm Street Veterinary Associates
    Patient: Taco | Weight: 40.0 lbs | 41 Elm Street
    Species: Canine | Age: 7 Years | Dunmore, TX 77999
    ---
    @ 15 45 85 125 165
    * Test | Results | Reference Interval | | Previous
    @ 15 165
    * Hematology (January 27, 2026 2:10 PM) | 7/1/25
    @ 15 45 85 125 165
    {RBC} | [4.91] ~M/µL~ | 5.65 - 8.87 | LOW | 6.80 M/µL
    {HCT} | [33.0] ~%~ | 37.3 - 61.7 | LOW | 45.1 %
    {MCV} | [67.2] ~fL~ | 61.6 - 73.5 | | 66.3 fL
    {MCH} | [22.9] ~pg~ | 21.2 - 25.9 | | 23.0 pg
    {%RETIC} | [2.4] ~%~ | | | 0.5 %
    {RETIC} | [117.8] ~K/µL~ | 10.0 - 110.0 | HIGH | 34.0 K/µL
    {WBC} | [11.42] ~K/µL~ | 5.05 - 16.76 | | 9.10 K/µL
    {%NEU} | [71.5] ~%~ | | | 66.0 %
    {NEU} | * [8.17] ~K/µL~ | 2.95 - 11.64 | | 6.01 K/µL
    {BASO} | [0.01] ~K/µL~ | 0.00 - 0.10 | | 0.02 K/µL
    {PLT} | [87] ~K/µL~ | 148 - 484 | LOW | 301 K/µL
    {PCT} | [0.11] ~%~ | 0.14 - 0.46 | LOW | 0.30 %
range-before-result:
  type: lab
  record_date: 2026-09-11
  clinic: Kowhai Bay Vets
  page: |
    @ 15
    # Southern Veterinary Pathology
    @ 15 55 115 150
    Referring vet | Dr L. Tane | Case no | 26/4410
    Clinic | Kowhai Bay Vets | Date sent | 14/09/2026
    Animal | Miso, Burmese | Date taken | 11/09/2026

    @ 15 60 95 125r 150r 180r
    + Analyte | Units | Low | High | Previous | Current
    + {Sodium} | mmol/L | 147 | 156 | 150 | [152]
    + {Urea} | mmol/L | 5.7 | 12.9 | 9.0 | [15.2]
    + {Glucose} | mmol/L | 3.9 | 8.3 | 6.1 | [19.4]
    + {Cholesterol} | mmol/L | 1.9 | 3.9 | 3.1 | [5.0]
    + {Chloride} | mmol/L | 115 | 130 | 121 | [117]
  unit: mmol/L
plain-text-lab:
  type: lab
  record_date: 2026-05-06
  clinic: Ironwood Pet Hospital
  page: |
    @ 15
    IRONWOOD PET HOSPITAL - IN-HOUSE LAB
    900 Saguaro Blvd, Mesa AZ 85999
    PATIENT: ZIGGY  RUN DATE: 05/06/2026  DOB: 01/02/2019

    {ALB} = [3.1] ~g/dL~ (2.5-4.4)
    {ALP} = [310] ~U/L~ (20-150) *
    {Total Bilirubin}: [0.4] ~mg/dL~ (0.1-0.6)
    {BUN} .......... [17] ~mg/dL~ (7-25)
    {NA+} [144] ~mmol/L~ (138-160)
    {K+} [4.6] ~mmol/L~ (3.7-5.8)
infectious-screen:
  type: lab
  record_date: 2026-04-30
  clinic: Birch Run Animal Clinic
  page: |
    @ 15 130
    # Birch Run Animal Clinic | Test Results
    @ 15 90
    Patient: Scout | Date of service: Apr. 30, 2026
    Allergies: None on file | Next test due: Apr. 30, 2027

    @ 15 100
    * Vector-borne screen
    {Heartworm Antigen} | [Negative]
    {Lyme Antibody} | [Positive]
    {Ehrlichia canis} | [Negative]
    {Anaplasma spp.} | [Negative]
    * Fecal
    {Giardia Antigen} | [Not detected]
    {Ova and Parasites} | [None seen]
urine-and-thyroid:
  type: lab
  record_date: 2026-08-19
  clinic: The Cat Practice Harwell
  page: |
    @ 15
    # The Cat Practice Harwell
    Laboratory results for Basil. Collected 19-Aug-2026, reported 20-Aug-2026.

    @ 15 75 115 150
    = Endocrinology | Value | Unit | Normal range
    {Total T4} | [88] High | ~nmol/L~ | 10 to 60
    {Free T4} | [61.5] High | ~pmol/L~ | 10.0 to 50.0
    @ 15
    Page 1 of 2
    >>>
    @ 15 75 115 150
    = Urinalysis | Value | Unit | Normal range
    {Colour} | [Pale yellow] | |
    {Specific gravity} | [1.018] | | >1.035
    {pH} | [6.0] | | 5.5 to 7.5
    {Protein} | [Trace] | | Negative
    {Casts} | [0-1] | ~/LPF~ | 0-2
    {Epithelial cells} | [Rare] | |
allergy-key-only:
  type: lab
  record_date: 2026-02-09
  clinic: Lakeshore Veterinary Dermatology
  allergies: [pork, corn, ragweed]
  page: |
    @ 15
    # Canine Allergy Profile
    Prepared for: Lakeshore Veterinary Dermatology, Erie, PA 16999
    Blood drawn 2/9/2026
    Negative: 0-79   Borderline: 80-119   Positive: 120 or more

    @ 15 55 110
    + Group | Allergen | Score
    + Food | {Pork} | [245]
    + Food | {Venison} | [31]
    + Food | {Corn} | [120]
    + Food | {Peas} | [119]
    + Pollen | {Ragweed} | [1310]
    + Pollen | {Birch} | [80]
invoice-two-pets:
  type: invoice
  record_date: 2026-06-10
  clinic: Maple Leaf Veterinary Services
  unit: CAD
  vaccines: [[DAPP + Lepto Vaccine, 2026-06-10, 2027-06-10]]
  page: |
    @ 15 140
    * Maple Leaf Veterinary Services | Invoice 7731
    12 King St W, Alder, ON K9Z 9Z9 | Date: 2026-06-10

    @ 15 110r 150r 190r
    * Service/Item | Qty | Price | Amount
    ---
    * Rosie
    {Examination - Annual} | 1 | $95.00 | $[95.00]
    {DAPP + Lepto Vaccine} | 1 | $52.00 | $[52.00]
    Your pet may be sleepy for 24 hours after vaccination.
    {Rabies Titre} | 1 | $180.00 | $[180.00]
    Senior discount | | | -$10.00
    Total for Rosie | | | $317.00
    * Fig
    {Total T4} | 1 | $64.00 | $[64.00]
    {Methimazole 2.5 mg} | 60 | $0.55 | $[33.00]
    ---
    @ 150r 190r
    HST 13% | $53.82
    * Invoice total | $467.82
    @ 15
    Reminders: Rabies 2027-02-01, DAPP 2027-06-10, Dental check 2026-12-10
invoice-german:
  type: invoice
  record_date: 2026-07-03
  clinic: Kleintierpraxis Sonnenweg
  unit: EUR
  weight_kg: 7.4
  vaccines: [[Impfung Nobivac SHPPi, 2026-07-03]]
  page: |
    @ 15
    = Kleintierpraxis Sonnenweg
    Sonnenweg 4, 99999 Altdorf
    # Rechnung 2026-118
    Rechnungsdatum: 03.07.2026
    Patient: Hund Lotte, geb. 09.02.2020, Gewicht 7,4 kg

    @ 15 30 120r 155r 192r
    * Pos. | Leistung | Menge | Einzelpreis | Gesamt
    ---
    1 | {Allgemeine Untersuchung} | 1 | 28,11 € | [28,11] €
    2 | {Impfung Nobivac SHPPi} | 1 | 41,50 € | [41,50] €
    3 | {Zahnsanierung} | 1 | 1.040,00 € | [1.040,00] €
    ---
    @ 155r 192r
    Nettobetrag | 932,45 €
    enthaltene MwSt 19% | 177,16 €
    * Rechnungsbetrag | 1.109,61 €
invoice-simple:
  type: invoice
  record_date: 2026-10-05
  clinic: Paws & Claws Mobile Vet
  unit: USD
  vaccines: [[Rabies 3-year, 2026-10-05, 2029-10-05], [Canine Influenza H3N2, 2026-10-05, 2026-10-26]]
  page: |
    @ 105c
    # Receipt
    @ 15
    Bill to: Cat Morgan, 9 Vetch Road, Salem, MA 01999
    Visit on October 5th, 2026 for Pilot

    @ 15 120 190r
    {House call fee} | | $[65]
    {Rabies 3-year} | Next due 10/05/2029 | $[42.00]
    {Canine Influenza H3N2} | Next due 10/26/2026 | $[55.00]
    {Microchip} | | $[49.00]
    Bordetella (declined) | | $0.00
    * Amount paid | | $211.00

    @ 105c
    Thank you for choosing Paws & Claws Mobile Vet!
pet-passport:
  type: vaccine
  record_date: 2026-03-12
  clinic: Glenree Veterinary Hospital
  vaccines:
    - [Rabisin, 2023-03-20, 2026-03-20]
    - [Canigen DHPPi, 2025-03-18, 2026-03-18]
    - [Canigen Lepto 4, 2026-03-12, 2027-03-12]
  page: |
    @ 15
    # Vaccinations
    Glenree Veterinary Hospital, Co. Clare, Ireland

    @ 15 65 105 150
    + Product | Batch no. | Vaccination date | Valid until
    + Rabisin | L470021 | /~20/03/2023 | /~20/03/2026
    + Canigen DHPPi | A611B01 | /~18/03/2025 | /~18/03/2026
    + Canigen Lepto 4 | A204C02 | /~12/03/2026 | /~12/03/2027
    @ 15
    * Worming
    @ 15 105
    + Milbemax | /~02/04/2026
vaccine-status:
  type: vaccine
  record_date: 2026-08-21
  clinic: Summit Ridge Pet Care Center
  weight_kg: 27.22
  allergies: [penicillin]
  vaccines:
    - [Rabies (3 yr), 2024-08-02, 2027-08-02]
    - [Distemper/Parvo, 2026-08-21, 2027-08-21]
    - [Bordetella Intranasal, 2026-02-11, 2026-08-11]
    - [Rattlesnake Toxoid, 2026-08-21]
  page: |
    @ 15 140
    # Immunization History | As of 11/02/2026
    Summit Ridge Pet Care Center | (720) 555-0190
    @ 15 65 115
    * Patient | Weight | Medical alerts
    Ember | 60 lb | PENICILLIN ALLERGY

    @ 15 45 105 135 170
    = Given | Description | Lot exp. | Expires | Status
    08/02/2024 | Rabies (3 yr) | 01/15/2025 | 08/02/2027 | Current
    08/21/2026 | Distemper/Parvo | 03/01/2027 | 08/21/2027 | Current
    02/11/2026 | Bordetella Intranasal | 12/12/2026 | 08/11/2026 | Overdue
    08/21/2026 | Rattlesnake Toxoid | 05/05/2027 | | Current
    09/15/2026 | Heartworm Test | | 09/15/2027 | Current
    | Lyme | | 01/01/2026 | Overdue
prescription-label:
  type: other
  record_date: 2026-11-12
  clinic: Cedar Gate Animal Hospital
  page: |
    @ 15 90
    * Cedar Gate Animal Hospital | 555-010-0144
    Rx 448120 | Filled: 11/12/26
    For: Nala (Feline) | Discard after: 11/12/27
    @ 15
    * {Prednisolone} [5] ~mg~ tablets
    Give 1/2 tablet (2.5 mg) by mouth once daily for 14 days.
    Qty: 7   Refills: 0   Dr. H. Osei
    For veterinary use only
referral-letter:
  type: other
  record_date: 2026-03-17
  clinic: Highmoor Referrals
  weight_kg: 14.2
  allergies: [lamb, sulfonamides]
  page: |
    @ 15 195r
    # Highmoor Referrals | Unit 2, Fell Park
    | Kendry LA99 7QQ
    @ 15
    19 March 2026

    Dear Colleague,
    Re: Tess, Springer Spaniel, born 5 May 2018
    Thank you for referring Tess, whom I examined on 17 March 2026. She weighed 14.2kg.
    Her vaccinations are up to date. She is not allergic to chicken, as had been suspected.

    * Allergies
    - Lamb
    - Sulfonamides (facial swelling, 2022)

    * Treatment
    - {Pimobendan} (Vetmedin) [3.5] ~mg~ twice daily
    - {Furosemide} [20]~mg~ twice daily
    - {Meloxicam oral suspension} [1.5] ~mg/mL~, 0.9 mL once daily
