- code: rules_2026
  validFrom: null
  validTo: '2027-01-01'
  source: §§ 14, 15, 142b, Anlagen 1 und 2 SGB XI a. F.
  reviewedOn: '2027-01-10'
  minimumAge: 11
  careLevelThresholds: [12.5, 27, 47.5, 70, 90]
  moduleScales:
    - moduleNumber: 1
      minimumSums: [0, 2, 4, 6, 10]
      weightedPoints: [0, 2.5, 5, 7.5, 10]
    - moduleNumber: 2
      minimumSums: [0, 2, 6, 11, 17]
      weightedPoints: [0, 3.75, 7.5, 11.25, 15]
    - moduleNumber: 3
      minimumSums: [0, 1, 3, 5, 7]
      weightedPoints: [0, 3.75, 7.5, 11.25, 15]
    - moduleNumber: 4
      minimumSums: [0, 3, 8, 19, 37]
      weightedPoints: [0, 10, 20, 30, 40]
    - moduleNumber: 5
      minimumSums: [0, 1, 2, 4, 6]
      weightedPoints: [0, 5, 10, 15, 20]
    - moduleNumber: 6
      minimumSums: [0, 1, 4, 7, 12]
      weightedPoints: [0, 3.75, 7.5, 11.25, 15]
  frequencyScales:
    - code: treatments
      minimumScores: [0, 210, 631, 1681]
      points: [0, 1, 2, 3]
    - code: nursing
      minimumScores: [0, 30, 210, 630]
      points: [0, 1, 2, 3]
    - code: appointments
      minimumScores: [0, 43, 86, 129, 600]
      points: [0, 1, 2, 3, 6]
- code: rules_2027
  validFrom: '2027-01-01'
  validTo: null
  source: §§ 14, 15, 142b, Anlagen 1 und 2 SGB XI
  reviewedOn: '2027-01-10'
  minimumAge: 11
  careLevelThresholds: [15, 30, 50, 70, 90]
  moduleScales:
    - moduleNumber: 1
      minimumSums: [0, 2, 4, 7, 10]
      weightedPoints: [0, 2.5, 5, 7.5, 10]
    - moduleNumber: 2
      minimumSums: [0, 2, 6, 11, 17]
      weightedPoints: [0, 3.75, 7.5, 11.25, 15]
    - moduleNumber: 3
      minimumSums: [0, 1, 3, 5, 7]
      weightedPoints: [0, 3.75, 7.5, 11.25, 15]
    - moduleNumber: 4
      minimumSums: [0, 4, 10, 25, 40]
      weightedPoints: [0, 10, 20, 30, 40]
    - moduleNumber: 5
      minimumSums: [0, 1, 2, 4, 6]
      weightedPoints: [0, 5, 10, 15, 20]
    - moduleNumber: 6
      minimumSums: [0, 2, 4, 7, 12]
      weightedPoints: [0, 3.75, 7.5, 11.25, 15]
  frequencyScales:
    - code: treatments
      minimumScores: [0, 210, 631, 1681]
      points: [0, 1, 2, 3]
    - code: nursing
      minimumScores: [0, 30, 210, 630]
      points: [0, 1, 2, 3]
    - code: appointments
      minimumScores: [0, 43, 86, 129, 600]
      points: [0, 1, 2, 3, 6]
